import { Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** A modal over the whole screen, system bars included, in any orientation. */
export const Overlay = (props: ModalProps) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    {...props}
  />
);

interface ScrimProps {
  onPress: () => void;
}

/** Dims the screen behind a dialog or sheet. It takes taps, but is not in the tab order. */
export const Scrim = ({ onPress }: ScrimProps) => (
  <View
    onStartShouldSetResponder={() => true}
    onResponderRelease={() => onPress()}
    style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.scrim }]}
  />
);
