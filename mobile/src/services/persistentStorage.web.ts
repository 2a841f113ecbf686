/** Asks the browser not to clear the queue when its disk runs low. It may say no. */
export const askToKeepStorage = (): void => void navigator.storage?.persist?.();
