import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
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
export const Tappable = ({ role = 'button', onPress, style, ...rest }: TappableProps) => (
  <Pressable
    role={role}
    onPress={() => void onPress()}
    style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
    {...(role !== 'button' && !rest.disabled && spacePresses(onPress))}
    {...rest}
  />
);

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.65 },
});
