import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWideScreen } from '../hooks/useWideScreen';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the right. A phone has room for two IconButtons. */
  actions?: ReactNode;
  /** Shows Back even on a stack's first screen, and replaces what it does. */
  onBack?: () => void;
}

/** The title between Back and the screen's actions. A stack's first screen has no Back. */
export const ScreenHeader = ({ title, subtitle, actions, onBack }: ScreenHeaderProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const pushed = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0]?.key !== key,
  );
  const hasBack = pushed || onBack !== undefined;
  const [actionsWidth, setActionsWidth] = useState(useTheme().size.touch);
  const wide = useWideScreen();

  return (
    <View style={styles.header}>
      {/* As wide as the actions opposite, which centres the title, unless the title needs the room. */}
      <View
        style={[
          styles.side,
          styles.yielding,
          !hasBack && styles.vacant,
          { maxWidth: actionsWidth },
        ]}
      >
        {hasBack && (
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Txt role="heading" aria-level={1} variant="heading" center numberOfLines={2}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt variant="caption" tone="second" center numberOfLines={2}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      <View
        style={[styles.side, wide && styles.spaced]}
        // A browser measures a covered screen as 0, which would shift the title on the way back.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setActionsWidth(layout.width)
        }
      >
        {actions}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ size, space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.header,
    paddingHorizontal: space.sm,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: size.touch },
  spaced: { gap: space.sm, paddingRight: space.sm },
  // It takes all that the title leaves, up to its limit.
  yielding: { flexGrow: 1000 },
  vacant: { minWidth: 0 },
  titles: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
}));
