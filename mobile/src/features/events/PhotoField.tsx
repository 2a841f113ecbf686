import { LIMITS, TOO_MANY_PHOTOS } from '@outgate/domain';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { IconButton } from '../../components/IconButton';
import { useCameraAccess } from '../../services/cameraAccess';
import { pickPhotos } from '../../services/gallery';
import { deletePhoto, shrinkPhoto } from '../../services/photos';
import { themedStyles } from '../../theme/themedStyles';
import { CameraDenied } from './CameraDenied';
import type { EventValues } from './eventValues';
import { PhotoCamera } from './PhotoCamera';

const NOT_ADDED = 'That photo could not be added. It may be damaged, or storage may be full.';

interface PhotoFieldProps {
  control: Control<EventValues>;
  required: boolean;
  /** While a photo is being shrunk, Save would leave it behind. */
  busy: boolean;
  onBusy: (busy: boolean) => void;
}

/** An event's photos, from the camera or the gallery. */
export const PhotoField = ({ control, required, busy, onBusy }: PhotoFieldProps) => {
  const styles = useStyles();
  // A photo can stand in for a note, so adding one clears the note's error.
  const { field, fieldState } = useController({ control, name: 'photos', rules: { deps: 'note' } });
  const { value: photos, onChange, ref: attach } = field;
  const access = useCameraAccess({ askAtOnce: required });
  const [camera, setCamera] = useState<'unused' | 'open' | 'closed'>('unused');
  const [problem, setProblem] = useState<string>();
  const room = LIMITS.photosPerEvent - photos.length;

  const add = async (uris: string[]) => {
    // A browser's picker takes no limit.
    const tooMany = uris.length > room;
    setProblem(tooMany ? TOO_MANY_PHOTOS : undefined);
    onBusy(true);
    const added = [];
    for (const uri of uris.slice(0, room)) {
      try {
        added.push({ id: randomUUID(), uri: await shrinkPhoto(uri) });
      } catch {
        setProblem(NOT_ADDED);
      }
    }
    uris.forEach(deletePhoto);
    onChange([...photos, ...added]);
    onBusy(false);
  };

  const remove = (uri: string) => {
    onChange(photos.filter((photo) => photo.uri !== uri));
    deletePhoto(uri);
  };

  const openCamera = async () => {
    Keyboard.dismiss();
    setCamera((await access.ask()) ? 'open' : 'closed');
  };

  const keepTaken = (uri: string) => {
    setCamera('closed');
    void add([uri]);
  };

  return (
    <Field
      ref={attach}
      label={photos.length ? `Photos (${photos.length} of ${LIMITS.photosPerEvent})` : 'Photos'}
      required={required}
      error={problem ?? fieldState.error?.message}
    >
      {access.denied && (required || camera !== 'unused') && (
        <CameraDenied
          message={`Camera access is needed ${required ? 'for this event' : 'to take a photo'}`}
        />
      )}
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map(({ id, uri }, index) => (
            <View key={id} style={styles.frame}>
              <Image
                source={uri}
                accessible
                accessibilityLabel={`Photo ${index + 1}`}
                style={styles.photo}
              />
              <IconButton
                icon="close"
                tone="onAccent"
                label={`Remove photo ${index + 1}`}
                busy={busy}
                onPress={() => remove(uri)}
                style={styles.remove}
              />
            </View>
          ))}
        </View>
      )}
      {room > 0 && (
        <View style={styles.row}>
          <Button
            label="Take photo"
            icon="camera-outline"
            variant="outline"
            tone="accent"
            busy={busy}
            onPress={openCamera}
            style={styles.take}
          />
          <Button
            label="Gallery"
            icon="images-outline"
            variant="outline"
            disabled={busy}
            onPress={() => pickPhotos(room).then(add, () => setProblem(NOT_ADDED))}
            style={styles.pick}
          />
        </View>
      )}
      {camera === 'open' && <PhotoCamera onTaken={keepTaken} onClose={() => setCamera('closed')} />}
    </Field>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  take: { flexGrow: 3 },
  pick: { flexGrow: 1 },
  frame: {
    width: '31%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  photo: { flex: 1 },
  remove: {
    position: 'absolute',
    right: 0,
    outlineOffset: -2,
    borderRadius: 0,
    borderBottomLeftRadius: radius.lg,
    backgroundColor: colors.scrim,
  },
}));
