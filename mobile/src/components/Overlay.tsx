import { Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { useFocusReturn } from '../hooks/useFocusReturn';
import { MAX_TEXT_SCALE } from '../theme/typeScale';
import { useTheme } from '../theme/useTheme';
import { MaxTextScaleContext } from './Txt';

/** A modal over the whole screen, system bars included, in any orientation. */
export const Overlay = ({ children, ...modal }: ModalProps) => {
  // A browser's Modal looks for its opener too late, once a field inside has taken the focus.
  useFocusReturn(true);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...modal}
    >
      {/* It may be opened from a header or a footer, whose text is compact. */}
      <MaxTextScaleContext value={MAX_TEXT_SCALE.usual}>{children}</MaxTextScaleContext>
    </Modal>
  );
};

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
