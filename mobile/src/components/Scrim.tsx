import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';

interface ScrimProps {
  onPress: () => void;
}

/** Dims the screen behind a dialog or sheet. It takes taps, but is no stop for the keyboard. */
export const Scrim = ({ onPress }: ScrimProps) => (
  <View
    onStartShouldSetResponder={() => true}
    onResponderRelease={() => onPress()}
    style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.scrim }]}
  />
);
