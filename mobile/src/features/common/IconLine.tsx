import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import type { Ink } from '../../theme/theme';
import type { TextVariant } from '../../theme/typeScale';

interface IconLineProps {
  icon: IconName;
  text: string;
  lines?: number;
  tone?: Ink;
  variant?: TextVariant;
}

/** One short fact of a card, after its icon. */
export const IconLine = ({
  icon,
  text,
  lines = 1,
  tone = 'second',
  variant = 'small',
}: IconLineProps) => (
  <View style={styles.line}>
    <Icon name={icon} tone={tone} size={15} />
    <Txt variant={variant} tone={tone} numberOfLines={lines} style={styles.text}>
      {text}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
