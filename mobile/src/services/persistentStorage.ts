/** A phone keeps an app's storage until the app is removed. */
export const askToKeepStorage = (): void => undefined;
