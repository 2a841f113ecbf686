/** Over HTTP/1.1 a browser's tabs share six connections to a server, and each stream takes one. */
const SLOTS = ['outgate.stream.1', 'outgate.stream.2', 'outgate.stream.3'];

/** Opens a stream once the other tabs leave a slot free, and gives what closes it or ends the wait. */
export const inStreamSlot = (open: () => () => void) => {
  const waiting = new AbortController();
  let stop = () => waiting.abort();

  const hold = async () => {
    if (waiting.signal.aborted) return;
    waiting.abort();
    const close = open();
    await new Promise<void>((release) => {
      stop = () => {
        close();
        release();
      };
    });
  };

  void Promise.allSettled(
    SLOTS.map((slot) => navigator.locks.request(slot, { signal: waiting.signal }, hold)),
  );
  return () => stop();
};
