import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useInside } from '../../data/cache/useInside';
import { useYard } from '../../data/cache/useYard';
import { useYardEvents } from '../../data/cache/useYardEvents';
import { queuedFlag } from '../../data/queue/projection';
import { useQueuedByTrip } from '../../data/queue/useQueue';
import { boardLists, type FlaggedEvent } from './boardLists';
import { useBoardTime } from './useBoardTime';
import { useBoardWithSetup } from './useBoardWithSetup';

/** The center's flagged events with no trip, latest first. */
const useFlaggedEvents = () => {
  const centerId = useYard().center.id;
  const stored = useYardEvents();
  const queued = useQueuedByTrip({ subscribed: useIsFocused() }).get(null);
  return useMemo(() => {
    const unsent = (queued ?? [])
      .filter((op) => op.center_id === centerId && !stored.some(({ id }) => id === op.id))
      .map((op) => ({ id: op.id, seen: op.payload.seen, flags: [queuedFlag(op)] }));
    return [...unsent, ...stored]
      .flatMap(({ id, seen, flags: [flag] }): FlaggedEvent[] =>
        flag ? [{ id, plate: seen?.unit_plate ?? null, flag }] : [],
      )
      .sort((a, b) => (a.flag.raised_at > b.flag.raised_at ? -1 : 1));
  }, [centerId, stored, queued]);
};

/** The yard as Board and the wall list it, as if this device's queue had gone through. */
export const useBoardLists = () => {
  const subscribed = useIsFocused();
  const { yard, error, reload } = useBoardWithSetup({ subscribed });
  const { trips, units } = useInside({ subscribed });
  const flaggedEvents = useFlaggedEvents();
  const thresholds = yard?.thresholds;
  const now = useBoardTime(trips, thresholds);
  const lists = useMemo(
    () => thresholds && boardLists({ trips, units, flaggedEvents }, thresholds, now),
    [trips, units, flaggedEvents, thresholds, now],
  );
  return { lists, now, error, reload };
};
