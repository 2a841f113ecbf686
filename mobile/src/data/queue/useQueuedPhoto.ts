import { useEffect, useState } from 'react';
import { queuedPhotos } from '../../services/queuedPhotos';

/** A source for expo-image that shows a photo still on the phone. */
export const useQueuedPhoto = (photoId: string) => {
  const [source, setSource] = useState<{ uri: string }>();

  useEffect(() => {
    // A picture that cannot be opened stays blank here; sending it says what is wrong.
    const shown = queuedPhotos.show(photoId).catch(() => undefined);
    void shown.then((photo) => setSource(photo && { uri: photo.uri }));
    return () => void shown.then((photo) => photo?.release());
  }, [photoId]);

  return source;
};
