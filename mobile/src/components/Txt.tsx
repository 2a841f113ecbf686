import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Ink } from '../theme/theme';
import { useInks } from '../theme/themedStyles';
import { typeScale, type TextVariant } from '../theme/typeScale';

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
  style,
  ...rest
}: TxtProps) => {
  const inks = useInks();
  return (
    <Text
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
