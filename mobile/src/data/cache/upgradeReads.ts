import {
  plainPresence,
  starterSetup,
  startingRulesOf,
  type Trip,
  type TripRecord,
  type YardSetup,
} from '@outgate/domain';
import { randomUUID } from 'expo-crypto';

const wholeTrip = (saved: Trip): Trip => {
  const added: Partial<Trip> = {
    ...plainPresence(saved),
    cancelled_from: null,
    driver_phone: null,
    flags: [],
    stay: null,
  };
  return { ...added, ...saved };
};

const wholeSetup = (saved: YardSetup, centerId: string): YardSetup => {
  const added = starterSetup(centerId, randomUUID).event_types.filter(
    ({ key, is_system }) => is_system && !saved.event_types.some((type) => type.key === key),
  );
  const kept = saved.event_types.map((type) => ({
    ...startingRulesOf(type.key),
    ...(type.label !== 'Inspection' && { checklist: [] }),
    ...type,
  }));
  return { ...saved, event_types: [...kept, ...added] };
};

/**
 * A saved read, with what the server's migrations have added since an earlier release saved it. A
 * phone that is upgraded with no signal has nothing else to work from.
 */
export const upgradeRead = ([kind, scope]: readonly unknown[], data: unknown) => {
  switch (kind) {
    case 'setup':
      return wholeSetup(data as YardSetup, scope as string);
    case 'board':
      return (data as Trip[]).map(wholeTrip);
    case 'record':
      return { ...(data as TripRecord), trip: wholeTrip((data as TripRecord).trip) };
    default:
      return data;
  }
};
