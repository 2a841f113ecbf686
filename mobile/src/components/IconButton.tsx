import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { inkColor, type Ink } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  tone?: Ink;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A thumb-sized button that shows only an icon. */
export const IconButton = ({
  icon,
  label,
  onPress,
  tone = 'main',
  busy = false,
  disabled = false,
  style,
}: IconButtonProps) => {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(theme, tone)} />
      ) : (
        <Icon name={icon} tone={tone} size={22} />
      )}
    </Tappable>
  );
};

const useStyles = themedStyles(({ radius, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.35 },
}));
