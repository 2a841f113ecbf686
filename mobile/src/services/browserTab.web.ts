/** Tells when another tab of this browser stores or removes a key that starts this way. */
export const watchOtherTabs = (keyPrefix: string, onWrite: () => void) => {
  const listener = ({ key }: StorageEvent) => key?.startsWith(keyPrefix) && onWrite();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};

/** Has the browser ask before the page is reloaded or closed, until the result is called. */
export const askBeforeExit = (): (() => void) => {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};

/** Asks the browser not to clear the queue when its disk runs low. It may say no. */
export const askToKeepStorage = (): void => void navigator.storage?.persist?.();
