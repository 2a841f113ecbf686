/** Tells when another tab of this browser stores or removes a key that starts this way. */
export const watchOtherTabs = (keyPrefix: string, onWrite: () => void) => {
  const listener = ({ key }: StorageEvent) => key?.startsWith(keyPrefix) && onWrite();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
