import { Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** A layer over the whole screen, system bars included, whichever way the phone is held. */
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

/** Dims the screen behind a dialog or sheet. It takes taps, but is no stop for the keyboard. */
export const Scrim = ({ onPress }: ScrimProps) => (
  <View
    onStartShouldSetResponder={() => true}
    onResponderRelease={() => onPress()}
    style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.scrim }]}
  />
);
