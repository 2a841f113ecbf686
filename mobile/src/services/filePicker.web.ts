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
  return file ? { name: file.name, file } : null;
};

export const textAsUpload = (text: string): Upload =>
  new File([text], 'pasted.txt', { type: 'text/plain' });
