import type { Upload } from '../api/Api';

/** The file chosen in the browser's dialog, or null if none was. */
export const pickFile = async (): Promise<{ name: string; file: Upload } | null> => {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari on an iPhone reports nothing from an input that is outside the page.
  document.body.append(input);
  await new Promise((closed) => {
    input.addEventListener('change', closed);
    input.addEventListener('cancel', closed);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  // A copy, since a browser refuses to send a file that was saved again after it was picked.
  return { name: file.name, file: new File([await file.arrayBuffer()], file.name) };
};

export const textAsUpload = (text: string): Upload =>
  new File([text], 'pasted.txt', { type: 'text/plain' });
