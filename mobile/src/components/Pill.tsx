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
  /** Solid red, whatever the tone: the strongest mark that there is. */
  alarm?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A short tinted label. It is as wide as its words in a row, and stretches in a column. */
export const Pill = ({
  label,
  tone = 'neutral',
  icon,
  large = false,
  alarm = false,
  style,
}: PillProps) => {
  const styles = useStyles();
  const { tones } = useTheme();
  const backgroundColor = alarm ? tones.bad.ink : tones[tone].wash;
  const ink = alarm ? 'onBad' : tone;
  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor }, style]}>
      {icon && <Icon name={icon} tone={ink} size={large ? 18 : 14} />}
      <Txt variant={large ? 'strong' : 'captionStrong'} tone={ink} style={styles.label}>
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
