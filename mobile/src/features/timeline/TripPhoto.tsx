import { Image, type ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { useYard } from '../../data/cache/useYard';
import { queuedPhotos } from '../../services/queuedPhotos';
import { useConnectivity } from '../../store/connectivity';

/** A source for expo-image that shows a photo still on the phone. */
const useQueuedPhoto = (photoId: string) => {
  const [source, setSource] = useState<{ uri: string }>();

  useEffect(() => {
    // A picture that cannot be opened stays blank here; sending it says what is wrong.
    const shown = queuedPhotos.show(photoId).catch(() => undefined);
    void shown.then((photo) => setSource(photo && { uri: photo.uri }));
    return () => void shown.then((photo) => photo?.release());
  }, [photoId]);

  return source;
};

/** A photo on the server, or one still on this phone. */
export type PhotoRef = { path: string } | { queuedId: string };

interface PhotoDisplayProps {
  size: 'thumbnail' | 'full';
  alt: string;
}

interface TripPhotoProps extends PhotoDisplayProps {
  photo: PhotoRef;
}

/** An event's photo, filling its parent. */
export const TripPhoto = ({ photo, ...showing }: TripPhotoProps) =>
  'path' in photo ? <Stored {...photo} {...showing} /> : <Queued {...photo} {...showing} />;

const Stored = ({ path, size, alt }: PhotoDisplayProps & { path: string }) => {
  const { api } = useYard();
  // A new source with headers is fetched again, even for the same address.
  const source = useMemo(() => api.photoSource(path, size), [api, path, size]);
  return <Picture source={source} size={size} alt={alt} />;
};

const Queued = ({ queuedId, ...showing }: PhotoDisplayProps & { queuedId: string }) => (
  <Picture source={useQueuedPhoto(queuedId)} {...showing} />
);

const Picture = ({
  source,
  size,
  alt,
}: PhotoDisplayProps & { source: ImageSource | undefined }) => {
  const signal = useConnectivity();
  // A failure holds only until the signal changes, and then the photo is tried again.
  const [failedUnder, setFailedUnder] = useState<typeof signal>();
  const failed = failedUnder === signal;

  return (
    <View style={styles.frame}>
      {failed && size === 'full' ? (
        <Pill large icon="cloud-offline-outline" label="This photo could not be loaded" />
      ) : (
        <Icon name={failed ? 'cloud-offline-outline' : 'image-outline'} tone="faint" size={24} />
      )}
      {source && !failed && (
        <Image
          source={source}
          accessibilityLabel={alt}
          contentFit={size === 'full' ? 'contain' : 'cover'}
          // Phones are shared, so nothing is left on disk for the next person.
          cachePolicy="memory"
          onError={() => setFailedUnder(signal)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
