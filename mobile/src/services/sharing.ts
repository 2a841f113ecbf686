import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Download } from '../api/Api';

const folder = () => new Directory(Paths.cache, 'shared');

export const forgetSharedFiles = () => {
  if (folder().exists) folder().delete();
};

/** Opens the phone's share sheet. The file stays in the cache, since the other app reads it later. */
export const shareFile = async ({ name, mime, bytes }: Download): Promise<void> => {
  // A name may hold a trip code, whose `/`, `#` or `?` would be read as part of an address.
  const file = new File(folder(), name.replace(/[^\w.-]+/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime.split(';')[0], dialogTitle: name });
};
