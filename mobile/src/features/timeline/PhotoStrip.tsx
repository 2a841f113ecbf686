import { useState } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../theme/themedStyles';
import { PhotoViewer } from './PhotoViewer';
import { TripPhoto, type PhotoRef } from './TripPhoto';

interface PhotoStripProps {
  /** The name of the event that they belong to. */
  of: string;
  photos: PhotoRef[];
}

/** An event's thumbnails, each of which opens full size. */
export const PhotoStrip = ({ of, photos }: PhotoStripProps) => {
  const styles = useStyles();
  const [open, setOpen] = useState<number | null>(null);
  if (photos.length === 0) return null;

  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <Tappable
          key={index}
          aria-label={`Open ${of} photo ${index + 1}`}
          onPress={() => setOpen(index)}
          style={styles.thumbnail}
        >
          <TripPhoto photo={photo} size="thumbnail" alt={`${of} photo ${index + 1}`} />
        </Tappable>
      ))}
      {open !== null && <PhotoViewer of={of} photos={photos} index={open} onShow={setOpen} />}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  strip: { flexDirection: 'row', gap: space.sm },
  thumbnail: {
    flex: 1,
    maxWidth: 84,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
}));
