import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Camera } from '../../components/Camera';
import { Overlay } from '../../components/Overlay';
import { Tappable } from '../../components/Tappable';
import { useCloseOnBack } from '../../hooks/useCloseOnBack';
import { awaitFullPicture, takePicture } from '../../services/cameraPicture';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';
import { LensButton, TorchButton } from './LensButton';

interface PhotoCameraProps {
  onTaken: (uri: string) => void;
  onClose: () => void;
}

/** The camera over the whole screen. One tap takes the photo; the form is where it is checked. */
export const PhotoCamera = ({ onTaken, onClose }: PhotoCameraProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const stage = useRef<View>(null);
  const camera = useRef<CameraView>(null);
  const [torch, setTorch] = useState(false);
  const [ready, setReady] = useState(false);
  const [problem, setProblem] = useState<string>();
  useCloseOnBack(onClose);

  const shoot = async () => {
    setReady(false);
    try {
      const uri = await takePicture({ camera: camera.current, stage: stage.current });
      if (uri) onTaken(uri);
    } catch {
      setProblem('The photo was not taken. Try again.');
    }
    setReady(true);
  };

  return (
    <Overlay aria-label="Camera" onRequestClose={onClose}>
      <View ref={stage} style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
        <Camera
          ref={camera}
          facing="back"
          enableTorch={torch}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => void awaitFullPicture(stage.current).then(() => setReady(true))}
          onMountError={() => setProblem('The camera could not be started.')}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.notice}>{problem && <Banner tone="bad" message={problem} />}</View>
        <View style={styles.controls}>
          <LensButton icon="close" label="Close the camera" onPress={onClose} />
          <Tappable aria-label="Shutter" disabled={!ready} onPress={shoot} style={styles.ring}>
            <View style={styles.shutter}>
              {!ready && <ActivityIndicator aria-hidden color={colors.accent} />}
            </View>
          </Tappable>
          <TorchButton on={torch} onChange={setTorch} />
        </View>
      </View>
    </Overlay>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  stage: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.black },
  notice: { padding: space.lg },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.huge,
    paddingVertical: space.xxxl,
  },
  ring: {
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.white,
    backgroundColor: colors.scrim,
  },
  shutter: {
    width: 68,
    height: 68,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
}));
