import { View } from 'react-native';
import { useTextScale } from '../hooks/useTextScale';
import type { Ink, Tone } from '../theme/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Txt } from './Txt';

interface CountTileProps {
  icon: IconName;
  value: string | number;
  caption: string;
  /** A further line, such as how the figure compares. */
  detail?: string;
  detailTone?: Ink;
  tone?: Tone;
}

/** One headline figure. In a wrapping row, tiles share the width, two or more abreast. */
export const CountTile = ({
  icon,
  value,
  caption,
  detail,
  detailTone = 'faint',
  tone,
}: CountTileProps) => {
  const flexBasis = 136 * useTextScale();
  return (
    <Card style={{ flexGrow: 1, flexBasis }}>
      <IconTile icon={icon} tone={tone} />
      <View accessible>
        <Txt variant="title" tabular>
          {value}
        </Txt>
        <Txt variant="small" tone="second">
          {caption}
        </Txt>
        {detail ? (
          <Txt variant="caption" tone={detailTone}>
            {detail}
          </Txt>
        ) : null}
      </View>
    </Card>
  );
};
