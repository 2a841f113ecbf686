import { Modal, type ModalProps } from 'react-native';

/** A layer over the whole screen, system bars included, whichever way the phone is held. */
export const Overlay = (props: ModalProps) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    {...props}
  />
);
