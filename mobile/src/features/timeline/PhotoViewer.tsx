import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { Txt } from '../../components/Txt';
import { useCloseOnBack } from '../../hooks/useCloseOnBack';
import { themedStyles } from '../../theme/themedStyles';
import { TripPhoto, type PhotoRef } from './TripPhoto';

/** Enough to read a seal's number. */
const ZOOM = 3;

interface PhotoViewerProps {
  of: string;
  photos: PhotoRef[];
  index: number;
  /** Gets null to close. */
  onShow: (index: number | null) => void;
}

/** One of an event's photos over the whole screen. Its buttons work in gloves, as a pinch does not. */
export const PhotoViewer = ({ of, photos, index, onShow }: PhotoViewerProps) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const photo = photos[index];
  const title = `${of}, photo ${index + 1} of ${photos.length}`;
  const turn = (by: number) => onShow((index + by + photos.length) % photos.length);
  const close = () => onShow(null);
  useCloseOnBack(close);

  return (
    <Overlay aria-label={title} onRequestClose={close}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <Txt
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Txt>
          <IconButton icon="close" label="Close" onPress={close} />
        </View>
        <Magnified scale={zoomed ? ZOOM : 1}>
          {photo && <TripPhoto key={index} photo={photo} size="full" alt={title} />}
        </Magnified>
        <View style={styles.bar}>
          {photos.length > 1 && (
            <IconButton icon="chevron-back" label="Previous photo" onPress={() => turn(-1)} />
          )}
          <Button
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            variant="outline"
            size="small"
            onPress={() => setZoomed(!zoomed)}
          />
          {photos.length > 1 && (
            <IconButton icon="chevron-forward" label="Next photo" onPress={() => turn(1)} />
          )}
        </View>
      </View>
    </Overlay>
  );
};

/** Draws its child `scale` times its own size, centred, and lets it be dragged about. */
const Magnified = ({ scale, children }: { scale: number; children: ReactNode }) => {
  const styles = useStyles();
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });

  return (
    <ScrollView
      ref={down}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      onContentSizeChange={(_, full) =>
        down.current?.scrollTo({ y: (full - height) / 2, animated: false })
      }
      style={styles.stage}
    >
      <ScrollView
        ref={across}
        horizontal
        role="group"
        aria-label="Photo"
        tabIndex={0}
        style={styles.pan}
        onContentSizeChange={(full) =>
          across.current?.scrollTo({ x: (full - width) / 2, animated: false })
        }
      >
        <View style={{ width: width * scale, height: height * scale }}>{children}</View>
      </ScrollView>
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors, size, space }) => ({
  viewer: { flex: 1, backgroundColor: colors.canvas },
  stage: { flex: 1, backgroundColor: colors.black },
  pan: { outlineOffset: -2 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    minHeight: size.header,
    paddingHorizontal: space.sm,
  },
  title: { flex: 1, paddingLeft: space.sm },
}));
