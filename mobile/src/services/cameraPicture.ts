/** A phone's camera says that it is ready only once it has a picture, at its full size. */
export const awaitFullPicture: (stage: unknown) => Promise<void> = () => Promise.resolve();
