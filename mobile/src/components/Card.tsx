import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { Tappable } from './Tappable';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'testID' | 'role' | 'aria-label'
> {
  /** `quiet` is the lavender panel. `late` is amber all over. */
  variant?: 'plain' | 'quiet' | 'late';
  onPress?: () => unknown;
  /** As on Tappable. */
  guardedAction?: string;
}

/** The one card. With `onPress`, the whole of it is a button. */
export const Card = ({ variant = 'plain', onPress, guardedAction, style, ...rest }: CardProps) => {
  const styles = useStyles();
  const look = [styles.card, styles[variant], style];
  return onPress ? (
    <Tappable onPress={onPress} guardedAction={guardedAction} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
};

const useStyles = themedStyles(({ colors, radius, shadow, space, tones }) => ({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.lg, borderWidth: 1 },
  plain: { backgroundColor: colors.card, borderColor: colors.hairline, boxShadow: shadow },
  quiet: { backgroundColor: colors.panel, borderColor: colors.panel },
  late: { backgroundColor: tones.late.wash, borderColor: colors.lateEdge, boxShadow: shadow },
}));
