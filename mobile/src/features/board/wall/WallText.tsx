import type { ComponentProps } from 'react';
import { Txt } from '../../../components/Txt';

type WallTextProps = ComponentProps<typeof Txt> & { size: number };

/** One line of text, sized by the room that the wall has and not by the system's text size. */
export const WallText = ({ size, style, ...text }: WallTextProps) => (
  <Txt
    variant="strong"
    numberOfLines={1}
    maxFontSizeMultiplier={1}
    allowFontScaling={false}
    style={[{ fontSize: size, lineHeight: size * 1.2 }, style]}
    {...text}
  />
);
