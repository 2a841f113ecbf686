type WatchOtherTabs = (keyPrefix: string, onWrite: () => void) => () => void;

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const watchOtherTabs: WatchOtherTabs = () => () => undefined;

/** A phone app cannot ask before it is closed. */
export const askBeforeExit = (): (() => void) | undefined => undefined;

/** A phone keeps an app's storage until the app is removed. */
export const askToKeepStorage = (): void => undefined;
