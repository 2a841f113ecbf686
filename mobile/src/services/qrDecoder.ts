/** A phone's camera decodes QR codes by itself, so there is nothing to load. */
export const loadQrDecoder = async (): Promise<void> => undefined;
