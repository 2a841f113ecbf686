import type { Trip } from '@outgate/domain';
import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../api/ApiContext';
import { Unreachable } from '../../api/Unreachable';
import { watchForeground, watchNetwork } from '../../services/connectivity';
import { useConnectivity } from '../../store/connectivity';
import { useYard } from './useYard';

/** A push can be lost between commit and notification, so Board is polled even with a stream. */
const POLL_MS = { streaming: 60_000, withoutStream: 5000 };
/** A burst of pushes, as from an import, is drawn once. */
const BATCH_MS = 50;
const LISTS_MS = 2000;
/** Limits how often a flickering signal restarts the stream and its reads. */
const SETTLE_MS = 1000;

const LIVE_READS: unknown[] = ['identity', 'board', 'setup', 'record', 'admin'];
const isLive = ({ queryKey }: Query) => LIVE_READS.includes(queryKey[0]);
const isIdentity = ({ queryKey }: Query) => queryKey[0] === 'identity';
const wasCutOff = ({ state }: Query) => state.error instanceof Unreachable;
const isFirstRead = (query: Query) => isLive(query) && query.state.data === undefined;

/** Runs `action` once, `ms` after the first of any number of calls. */
const throttled = (ms: number, action: () => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const run = () => {
    timer = undefined;
    action();
  };
  return { soon: () => void (timer ??= setTimeout(run, ms)), cancel: () => clearTimeout(timer) };
};

/** Keeps the center's reads current: by the stream, by catching up after a gap, and by polling. */
export const useLiveYard = () => {
  const { healthUrl } = useApi();
  const { api, center, tripCache } = useYard();
  const queries = useQueryClient();

  useEffect(() => {
    let streaming = false;
    let nextPoll: ReturnType<typeof setTimeout> | undefined;
    let stopStream: (() => void) | undefined;
    const pushed: Trip[] = [];
    const drawPushed = throttled(BATCH_MS, () =>
      tripCache.absorbPushed(center.id, pushed.splice(0)),
    );
    const refreshLists = throttled(LISTS_MS, () => tripCache.refreshLists(center.id));

    /** After a gap in the stream, reads in flight restart, since their answers may predate its end. */
    const readAgain = ({ afterGap = false, predicate = isLive } = {}) => {
      clearTimeout(nextPoll);
      const { reachable } = useConnectivity.getState();
      const quiet = streaming && reachable;
      nextPoll = setTimeout(poll, quiet ? POLL_MS.streaming : POLL_MS.withoutStream);
      // React Query does not cancel a query's first fetch, so another has to follow it.
      const overtaken = afterGap && queries.isFetching({ predicate: isFirstRead }) > 0;
      const reading = queries.invalidateQueries({ predicate }, { cancelRefetch: afterGap });
      if (overtaken) void reading.then(() => queries.invalidateQueries({ predicate: isLive }));
      if (!reachable) return;
      void queries.invalidateQueries({ predicate: wasCutOff }, { cancelRefetch: false });
    };

    /** With no signal, one small read is enough to notice its return, which restarts the rest. */
    const poll = () =>
      readAgain({ predicate: useConnectivity.getState().reachable ? isLive : isIdentity });

    const follow = () => {
      stopStream?.();
      streaming = false;
      readAgain();
      stopStream = api.watch(center.id, {
        onOpen: () => {
          streaming = true;
          readAgain({ afterGap: true });
          refreshLists.soon();
        },
        onDrop: () => {
          streaming = false;
          readAgain();
        },
        onSetup: () => readAgain({ afterGap: true }),
        onYardEvent: (event) => tripCache.absorbYardEvents(center.id, [event]),
        onTrip: (trip) => {
          pushed.push(trip);
          drawPushed.soon();
          refreshLists.soon();
        },
      });
    };

    const rest = () => {
      clearTimeout(nextPoll);
      stopStream?.();
      stopStream = undefined;
    };

    // When connectivity changes the stream may be dead or in a long backoff, so restart it.
    const restartStream = throttled(SETTLE_MS, () => stopStream && follow());

    follow();
    const stops = [
      watchForeground((inFront) => (inFront ? follow() : rest())),
      watchNetwork(healthUrl, (connected) => {
        if (!connected) useConnectivity.setState({ reachable: false });
        else if (stopStream) follow();
      }),
      useConnectivity.subscribe(restartStream.soon),
      rest,
      restartStream.cancel,
      drawPushed.cancel,
      refreshLists.cancel,
    ];
    return () => stops.forEach((stop) => stop());
  }, [api, center.id, healthUrl, queries, tripCache]);
};
