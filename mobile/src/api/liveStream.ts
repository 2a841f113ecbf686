import type { Trip, YardEvent } from '@outgate/domain';
import EventSource from 'react-native-sse';
import type { Watcher } from './Api';

/** The server pings every 20 s, so this much silence means that the connection is dead. */
const SILENCE_MS = 27_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** The library keeps every byte that a connection receives, so a busy one is renewed early. */
const TRIPS_PER_CONNECTION = 500;

/**
 * Keeps a stream open until the returned function is called. react-native-sse neither notices a
 * dead line nor reconnects after a cut, so its own retry is off and both are done here.
 * `onSilence` is called when a stream that was working goes quiet without being closed.
 */
export const watchStream = (
  url: string,
  headers: Record<string, string>,
  watcher: Watcher,
  onSilence: () => void,
) => {
  let source: EventSource<'ping' | 'trip' | 'yard_event' | 'setup' | 'end'> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let working = false;

  const after = (ms: number, action: () => void) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };

  const disconnect = () => {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  };

  const retry = () => {
    disconnect();
    working = false;
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    // Jitter, so that a whole yard does not reconnect to a restarted server at once.
    after(backoff * (0.5 + Math.random() / 2), connect);
    watcher.onDrop();
  };

  const resetSilenceTimer = () =>
    after(SILENCE_MS, () => {
      // A stream that never opens may only be held back by a proxy, while calls get through.
      if (working) onSilence();
      retry();
    });

  const connect = () => {
    disconnect();
    let isOpen = false;
    let trips = 0;
    source = new EventSource(url, {
      headers,
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\n',
    });
    resetSilenceTimer();

    // Only our ping counts as open, since a guest Wi-Fi page also answers 200.
    source.addEventListener('ping', () => {
      resetSilenceTimer();
      if (isOpen) return;
      isOpen = working = true;
      failures = 0;
      watcher.onOpen();
    });
    source.addEventListener('trip', ({ data }) => {
      // On a slow line a ping can wait behind a burst of trips.
      resetSilenceTimer();
      if (++trips === TRIPS_PER_CONNECTION) connect();
      if (data) watcher.onTrip(JSON.parse(data) as Trip);
    });
    source.addEventListener('yard_event', ({ data }) => {
      if (data) watcher.onYardEvent(JSON.parse(data) as YardEvent);
    });
    source.addEventListener('setup', () => watcher.onSetup());
    source.addEventListener('end', connect);
    source.addEventListener('error', retry);
  };

  connect();
  return disconnect;
};
