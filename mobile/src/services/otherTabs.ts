type WatchOtherTabs = (keyPrefix: string, onWrite: () => void) => () => void;

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const watchOtherTabs: WatchOtherTabs = () => () => undefined;
