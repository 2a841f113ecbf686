/** A phone moves the focus back by itself. */
export const rememberFocus: () => (() => void) | undefined = () => undefined;
