import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useFocusReturn } from '../hooks/useFocusReturn';
import { keepFocus } from '../services/keyboardFocus';
import { isStrayTap } from './strayTaps';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  /**
   * Names the action, so that the second half of a double tap on another control cannot trigger it.
   */
  guardedAction?: string;
  style?: StyleProp<ViewStyle>;
}

/** A browser presses any role on Enter, but only a button on Space. */
const spacePresses = (onPress: () => unknown) =>
  Platform.select<object>({
    web: {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    },
  });

/** The base of everything that can be pressed: a button by default, which dims under a finger. */
export const Tappable = ({
  role = 'button',
  onPress,
  guardedAction = '',
  style,
  ...rest
}: TappableProps) => {
  // It is disabled while busy, and a browser takes the focus from what is disabled.
  useFocusReturn(rest['aria-busy'] ?? false);

  const press = (event: GestureResponderEvent) => {
    const isStray = isStrayTap(guardedAction, event);
    if (!(isStray && guardedAction)) onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      onPointerDown={keepFocus}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...(role !== 'button' && !rest.disabled && spacePresses(onPress))}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.65 },
});
