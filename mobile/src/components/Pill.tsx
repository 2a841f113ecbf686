import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A short tinted label. It is as wide as its words in a row, and stretches in a column. */
export const Pill = ({ label, tone = 'neutral', icon, large = false, style }: PillProps) => {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor }, style]}>
      {icon && <Icon name={icon} tone={tone} size={large ? 18 : 14} />}
      <Txt variant={large ? 'strong' : 'captionStrong'} tone={tone} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
};

const useStyles = themedStyles(({ radius, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  large: { gap: 6, paddingHorizontal: 14, paddingVertical: 6 },
  label: { flexShrink: 1 },
}));
