import { launchImageLibraryAsync } from 'expo-image-picker';

/** Copies of the photos chosen in the system's picker, which needs no permission. */
export const pickPhotos = async (most: number) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  return (assets ?? []).map(({ uri }) => uri);
};
