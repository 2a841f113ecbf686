import type { Download } from '../api/Api';

// Safari reads the address only once the person has agreed to the download.
const KEEP_ADDRESS_MS = 60_000;

/** The browser owns downloaded files, so there is nothing to delete. */
export const forgetSharedFiles = () => {};

/** Downloads the file. */
export const shareFile = async ({ name, mime, bytes }: Download): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
};
