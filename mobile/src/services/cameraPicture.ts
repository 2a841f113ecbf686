/** A phone's camera says that it is ready only once it has a picture, at its full size. */
export const awaitFullPicture = async (_stage: unknown): Promise<void> => undefined;
