import type { Trip, YardEvent } from '@outgate/domain';
import type { Watcher } from '@outgate/mobile/src/api/Api.ts';
import { copyOf } from './records.ts';

interface Stream {
  token: string;
  centerId: string;
  watcher: Watcher;
  isOpen?: boolean;
}

/** As with a real stream, a watcher is never called synchronously from its own call. */
const soon = (action: () => void) => void Promise.resolve().then(action);

export const createStreams = (mayBeOpen: (token: string, centerId: string) => boolean) => {
  const streams = new Set<Stream>();

  const broadcast = (centerId: string, notify: (watcher: Watcher) => void) =>
    soon(() => {
      for (const stream of streams) {
        if (stream.isOpen && stream.centerId === centerId) notify(stream.watcher);
      }
    });

  /** Drops the streams that may no longer be open, and reopens those that may again. */
  const review = () =>
    soon(() => {
      for (const stream of streams) {
        const isOpen = mayBeOpen(stream.token, stream.centerId);
        if (isOpen === stream.isOpen) continue;
        stream.isOpen = isOpen;
        stream.watcher[isOpen ? 'onOpen' : 'onDrop']();
      }
    });

  return {
    review,
    open(stream: Stream) {
      streams.add(stream);
      review();
      return () => void streams.delete(stream);
    },
    publishTrip: (trip: Trip) =>
      broadcast(trip.center_id, (watcher) => watcher.onTrip(copyOf(trip))),
    publishYardEvent: (event: YardEvent) =>
      broadcast(event.center_id, (watcher) => watcher.onYardEvent(copyOf(event))),
    publishSetup: (centerId: string) => broadcast(centerId, (watcher) => watcher.onSetup()),
  };
};

export type Streams = ReturnType<typeof createStreams>;
