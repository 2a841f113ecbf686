import { minuteOf, type ListedTrip } from '@outgate/domain';
import { plain } from './cells.ts';

const lettersOf = (text: string) => plain(text).replace(/[\p{P}\s]/gu, '');

const outlineOf = (trip: ListedTrip) =>
  [lettersOf(trip.unit_plate), lettersOf(trip.destination), minuteOf(trip.planned_load_at)].join(
    '\n',
  );

/** Knows a trip again by its code or, when it has none, by its plate, destination and time. */
export const tripRegister = <Entry>() => {
  const entries = new Map<string, Entry>();
  return {
    find: (trip: ListedTrip) => entries.get(trip.code ?? outlineOf(trip)),
    add(trip: ListedTrip, entry: Entry) {
      if (trip.code) entries.set(trip.code, entry);
      entries.set(outlineOf(trip), entry);
    },
  };
};
