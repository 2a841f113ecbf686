import { File, Paths } from 'expo-file-system';
import type { Upload } from '../api/Api';

/**
 * The file chosen in the phone's picker, or null if none was. Every kind is offered, because apps
 * label a CSV in so many ways that any filter would grey some out.
 */
export const pickFile = async (): Promise<{ name: string; file: Upload } | null> => {
  const { result: picked } = await File.pickFileAsync();
  if (!picked) return null;
  // Android may know a document only by a number, and refuses to send one that has no type.
  const name = picked.extension ? picked.name : 'Chosen file';
  return { name, file: { uri: picked.uri, name, type: picked.type || 'application/octet-stream' } };
};

/** A phone can send only what is on its disk, so the text is written to the cache first. */
export const textAsUpload = (text: string): Upload => {
  const file = new File(Paths.cache, 'pasted.txt');
  file.create({ overwrite: true });
  file.write(text);
  return { uri: file.uri, name: file.name, type: 'text/plain' };
};
