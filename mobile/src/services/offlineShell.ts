/** A phone has the whole app installed already, and its store brings new releases. */
export const keepOfflineShell: (onNewRelease: () => void) => void = () => undefined;
