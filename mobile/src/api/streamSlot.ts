/** Opens a stream, and gives what closes it. A phone runs one copy of the app, so it never waits. */
export const inStreamSlot = (open: () => () => void) => open();
