import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { inkColor, type Ink } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const INKS = { solid: 'onAccent', outline: 'main', bare: 'accent', danger: 'onBad' } as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof INKS;
  size?: 'large' | 'medium' | 'small';
  /** Colours the label of an outline or bare button. */
  tone?: Ink;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, where several buttons share a label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** The one button. While busy it keeps its label and ignores presses. */
export const Button = ({
  label,
  onPress,
  variant = 'solid',
  size = 'large',
  tone = INKS[variant],
  icon,
  busy = false,
  disabled = false,
  'aria-label': name,
  style,
}: ButtonProps) => {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      guardedAction={label}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(theme, tone)} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={size === 'small' ? 18 : 20} />
      )}
      <Txt
        variant={size === 'small' ? 'smallBold' : 'bodyBold'}
        tone={tone}
        center
        style={styles.label}
      >
        {label}
      </Txt>
    </Tappable>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  large: { minHeight: 56, paddingHorizontal: space.xl },
  medium: { minHeight: 52 },
  small: { minHeight: size.touch, gap: 6 },
  solid: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldEdge },
  bare: { paddingHorizontal: space.md },
  danger: { backgroundColor: tones.bad.ink },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
