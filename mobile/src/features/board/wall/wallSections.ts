import {
  OPEN_STATUSES,
  STATUS_NAMES,
  isOpen,
  minutesBetween,
  minutesInStatus,
  momentText,
  needsStillHereCheck,
  overdueMinutes,
  plateOf,
  waitText,
  type Instant,
  type Trip,
  type TripStatus,
  type UnitInside,
} from '@outgate/domain';
import type { Ink } from '../../../theme/theme';
import { statusLook, type GroupLook } from '../boardGroups';
import type { BoardLists, FlaggedEvent } from '../boardLists';

/** One unit's line on the wall. */
export interface WallLine {
  id: string;
  plate: string;
  place: string | null;
  name: string;
  detail: string | null;
  flags: string[];
  time: string;
  look: 'plain' | 'quiet' | 'late' | 'overdue';
}

export interface WallSection extends GroupLook {
  lines: WallLine[];
  /** The most rows that it takes, however much room there is. */
  mostRows?: number;
}

export interface WallCount {
  label: string;
  count: number;
  tone: Ink;
}

const inStatus = (trips: Trip[], wanted: TripStatus) =>
  trips.filter(({ status }) => status === wanted);

const placeOf = ({ inside, at_dock, dock_label }: Trip) => {
  if (!inside) return 'Out';
  return at_dock ? dock_label : 'Yard';
};

const tripLine = (trip: Trip, time: string, look: WallLine['look'] = 'plain'): WallLine => ({
  id: trip.id,
  plate: plateOf(trip),
  place: null,
  name: trip.code,
  detail: trip.carrier,
  flags: trip.flags.map(({ title }) => title),
  time,
  look,
});

/** So that no flag is among the lines that an overfull wall leaves out. */
const flaggedFirst = (lines: WallLine[]) =>
  lines.sort((a, b) => Math.sign(b.flags.length) - Math.sign(a.flags.length));

/** What the wall must show, and the trips due next, which take whatever room is left. */
export const wallSections = (lists: BoardLists, timezone: string, now: Instant) => {
  const { all, overdue, late, flagged, flaggedEvents, units } = lists;

  const overdueLine = (trip: Trip) =>
    tripLine(trip, waitText(overdueMinutes(trip, now)), 'overdue');
  const arrivedLine = (trip: Trip): WallLine => ({
    ...tripLine(trip, waitText(minutesInStatus(trip, now)), late.includes(trip) ? 'late' : 'plain'),
    place: placeOf(trip),
  });
  const otherUnitLine = (unit: UnitInside): WallLine => ({
    id: unit.id,
    plate: unit.unit_plate,
    place: unit.dock_label ?? 'Yard',
    name: unit.trip ? STATUS_NAMES.cancelled : 'Visitor',
    detail: unit.trip?.code ?? unit.driver_name,
    flags: (
      unit.trip?.flags ?? flaggedEvents.flatMap(({ id, flag }) => (id === unit.id ? flag : []))
    ).map(({ title }) => title),
    time: needsStillHereCheck(unit, now)
      ? 'Still here?'
      : waitText(Math.max(0, minutesBetween(unit.since, now))),
    look: 'plain',
  });
  const eventLine = ({ id, plate, flag }: FlaggedEvent): WallLine => ({
    id,
    plate: plate ?? 'No trip',
    place: null,
    name: '',
    detail: null,
    flags: [flag.title],
    time: momentText(flag.raised_at, timezone, now),
    look: 'plain',
  });

  const ofUnits: WallSection[] = [
    {
      title: 'Overdue',
      icon: 'alert-circle',
      tone: 'bad',
      lines: flaggedFirst(overdue.map(overdueLine)),
    },
    ...OPEN_STATUSES.filter((status) => status !== 'assigned').map((status) => ({
      ...statusLook(status),
      lines: flaggedFirst(inStatus(all, status).map(arrivedLine)),
    })),
    {
      title: 'Also inside',
      icon: 'person-outline',
      tone: 'accent',
      lines: units.filter(({ trip }) => !trip || trip.status === 'cancelled').map(otherUnitLine),
    },
  ];
  const shown = new Set(ofUnits.flatMap(({ lines }) => lines.map(({ id }) => id)));
  const notShown = ({ id }: { id: string }) => !shown.has(id);

  const alsoFlagged: WallSection = {
    title: 'Also flagged',
    icon: 'flag',
    tone: 'bad',
    // Flags that nobody has cleared must not crowd out the units that are here.
    mostRows: 6,
    lines: [
      ...flaggedEvents.filter(notShown).map(eventLine),
      ...flagged
        .filter(notShown)
        .map((trip) =>
          tripLine(trip, STATUS_NAMES[trip.status], isOpen(trip.status) ? 'plain' : 'quiet'),
        ),
    ],
  };
  const dueNext: WallSection = {
    title: 'Due next',
    icon: 'calendar-outline',
    tone: 'assigned',
    lines: inStatus(all, 'assigned')
      .filter((trip) => notShown(trip) && trip.flags.length === 0)
      .map((trip) => tripLine(trip, momentText(trip.planned_load_at, timezone, now), 'quiet')),
  };
  return { sections: [...ofUnits, alsoFlagged], dueNext };
};

/** Of the late trips it counts those inside, since tomorrow's may all be late by their assignment. */
export const wallCounts = ({ all, late, counts }: BoardLists): WallCount[] => [
  { label: 'Overdue', count: counts.overdue, tone: 'bad' },
  { label: 'Late inside', count: late.filter(({ inside }) => inside).length, tone: 'late' },
  { label: 'Flagged', count: counts.flagged, tone: 'bad' },
  { label: 'Inside', count: counts.inside, tone: 'main' },
  { label: STATUS_NAMES.assigned, count: inStatus(all, 'assigned').length, tone: 'second' },
  { label: STATUS_NAMES.departed, count: inStatus(all, 'departed').length, tone: 'second' },
];
