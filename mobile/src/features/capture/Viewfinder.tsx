import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { BarcodeSettings } from 'expo-camera';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Banner } from '../../components/Banner';
import { Camera } from '../../components/Camera';
import { Txt } from '../../components/Txt';
import { useCameraAccess } from '../../services/cameraAccess';
import { loadQrDecoder } from '../../services/qrDecoder';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';
import { CameraDenied } from '../events/CameraDenied';
import { TorchButton } from '../events/LensButton';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const CORNERS =
  'M3 44V23A20 20 0 0 1 23 3H44M156 3H177A20 20 0 0 1 197 23V44M197 156V177A20 20 0 0 1 177 197H156M44 197H23A20 20 0 0 1 3 177V156';
const TYPE_INSTEAD = 'Type the trip code or plate instead.';

interface ViewfinderProps {
  /** Called over and over for as long as a code is in view. */
  onScan: (text: string) => void;
  torch: boolean;
  onTorch: (on: boolean) => void;
}

/** Looks for QR codes. Its frame waits behind another screen, where the camera is off. */
export const Viewfinder = ({ onScan, torch, onTorch }: ViewfinderProps) => {
  const styles = useStyles();
  const inFront = useIsFocused();
  const access = useCameraAccess({ askAtOnce: inFront });
  const decoder = useQuery({
    queryKey: ['qr-decoder'],
    queryFn: () => loadQrDecoder().then(() => true),
    staleTime: 'static',
    gcTime: Infinity,
    subscribed: inFront,
  });
  const [broken, setBroken] = useState(false);
  useFocusEffect(useCallback(() => setBroken(false), []));

  const restart = () => {
    setBroken(false);
    if (decoder.isError) void decoder.refetch();
  };

  if (access.denied) return <CameraDenied message={`The camera is off. ${TYPE_INSTEAD}`} />;
  if (access.unanswered) {
    const action = { label: 'Allow camera', onPress: access.ask };
    return <Banner icon="camera" message="Scanning needs the camera." action={action} />;
  }
  if (broken || decoder.isError) {
    const action = { label: 'Retry', onPress: restart };
    return (
      <Banner tone="bad" message={`The scanner could not start. ${TYPE_INSTEAD}`} action={action} />
    );
  }

  return (
    <View style={styles.window}>
      {inFront && access.granted && decoder.isSuccess && (
        <QrCamera onScan={onScan} torch={torch} onBroken={() => setBroken(true)} />
      )}
      <Sight torch={torch} onTorch={onTorch} />
    </View>
  );
};

type QrCameraProps = Omit<ViewfinderProps, 'onTorch'> & { onBroken: () => void };

const QrCamera = ({ onScan, torch, onBroken }: QrCameraProps) => {
  const [ready, setReady] = useState(false);
  // In a browser, the camera goes on calling the first handler that it was given.
  const latestOnScan = useRef(onScan);
  useEffect(() => {
    latestOnScan.current = onScan;
  });

  return (
    <Camera
      facing="back"
      // Starting the camera can turn off a torch that was already on.
      enableTorch={torch && ready}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => latestOnScan.current(data)}
      onCameraReady={() => setReady(true)}
      onMountError={onBroken}
      style={StyleSheet.absoluteFill}
    />
  );
};

/** Memoised, since the return from every form rerenders the viewfinder. */
const Sight = memo(function Sight({ torch, onTorch }: Omit<ViewfinderProps, 'onScan'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <View aria-hidden style={styles.sight}>
        <Svg viewBox="-4 -4 208 208" width={184} height={184} fill="none" strokeLinecap="round">
          <Path d={CORNERS} stroke={colors.white} strokeWidth={12} />
          <Path d={CORNERS} stroke={colors.accent} strokeWidth={6} />
        </Svg>
      </View>
      <View style={styles.foot}>
        <View style={styles.hint}>
          <Txt variant="smallBold" tone="onAccent">
            Point at the trip’s QR code
          </Txt>
        </View>
        <TorchButton on={torch} onChange={onTorch} />
      </View>
    </>
  );
});

const useStyles = themedStyles(({ colors, radius, space }) => ({
  window: {
    flexGrow: 1,
    maxHeight: 640,
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.black,
  },
  sight: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.xl },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.scrim,
  },
}));
