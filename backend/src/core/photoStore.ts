/** Where photos are kept. */
export interface PhotoStore {
  folder: string;
}

export const diskPhotoStore = (folder: string): PhotoStore => ({ folder });
