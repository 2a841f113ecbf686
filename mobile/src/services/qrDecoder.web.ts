import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points the decoder that expo-camera uses at our own copy. Left alone, it would fetch a CDN's. */
export const loadQrDecoder = async (): Promise<void> => {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  // It remembers a failed download as well as a good one.
  purgeZXingModule();
  await prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
};
