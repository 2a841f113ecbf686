import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTextScale } from '../hooks/useTextScale';
import type { Ink } from '../theme/theme';
import { useInks } from '../theme/themedStyles';
import { MAX_TEXT_SCALE, typeScale, type TextVariant } from '../theme/typeScale';

export const MaxTextScaleContext = createContext(MAX_TEXT_SCALE.usual);

/** Holds large text back where it would leave no room for the rest, as in what never scrolls away. */
export const CompactText = ({ children }: { children: ReactNode }) => (
  <MaxTextScaleContext value={MAX_TEXT_SCALE.compact}>{children}</MaxTextScaleContext>
);

const maxScaleOf = (variant: TextVariant) =>
  typeScale[variant].fontSize < typeScale.title.fontSize
    ? MAX_TEXT_SCALE.usual
    : MAX_TEXT_SCALE.titles;

/** Its `numberOfLines` grows with the text, so that a larger size cuts no more. */
const ClampedText = ({ numberOfLines = 0, ...text }: TextProps) => {
  const scale = Math.min(useTextScale(), text.maxFontSizeMultiplier ?? Infinity);
  return <Text numberOfLines={Math.ceil(numberOfLines * scale)} {...text} />;
};

interface TxtProps extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  /** Digits of equal width, for minutes, counts and money. */
  tabular?: boolean;
  center?: boolean;
}

/** All of the app's text. */
export const Txt = ({
  variant = 'body',
  tone = 'main',
  tabular,
  center,
  maxFontSizeMultiplier,
  style,
  ...rest
}: TxtProps) => {
  const inks = useInks();
  const maxScale = Math.min(maxFontSizeMultiplier ?? maxScaleOf(variant), use(MaxTextScaleContext));
  const Base = rest.numberOfLines ? ClampedText : Text;
  return (
    <Base
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        styles[variant],
        inks[tone],
        tabular && styles.tabular,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  ...typeScale,
  // Lets a browser break one long word in a row, as a phone does.
  text: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});
