/** A phone app cannot ask before it is closed. */
export const askBeforeExit = (): (() => void) | undefined => undefined;
