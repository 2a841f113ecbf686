import {
  OPEN_STATUSES,
  STATUS_NAMES,
  isLate,
  isOverdue,
  minutesInStatus,
  momentText,
  overdueMinutes,
  plateOf,
  waitText,
  type Instant,
  type Threshold,
  type Trip,
} from '@outgate/domain';
import type { IconName } from '../../../components/Icon';
import { STATUS_ICONS } from '../../../components/StatusPill';
import type { Tone } from '../../../theme/theme';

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

export interface WallSection {
  title: string;
  icon: IconName;
  tone: Tone;
  lines: WallLine[];
}

/** What the wall must show, and the trips due next, which take whatever room is left. */
export const wallSections = (
  trips: Trip[],
  thresholds: Threshold[],
  zone: string,
  now: Instant,
) => {
  const line = (trip: Trip, time: string, look: WallLine['look']): WallLine => ({
    id: trip.id,
    plate: plateOf(trip),
    place: trip.at_dock ? trip.dock_label : null,
    name: trip.code,
    detail: trip.carrier,
    flags: [],
    time,
    look,
  });
  const inStatus = (status: Trip['status'], order: 'planned_load_at' | 'status_since') =>
    trips.filter((trip) => trip.status === status).sort((a, b) => (a[order] < b[order] ? -1 : 1));
  const assigned = inStatus('assigned', 'planned_load_at');
  const sections: WallSection[] = [
    {
      title: 'Overdue',
      icon: 'alert-circle',
      tone: 'bad',
      lines: assigned
        .filter((trip) => isOverdue(trip, now))
        .map((trip) => line(trip, waitText(overdueMinutes(trip, now)), 'overdue')),
    },
    ...OPEN_STATUSES.slice(1).map((status) => ({
      title: STATUS_NAMES[status],
      icon: STATUS_ICONS[status],
      tone: status,
      lines: inStatus(status, 'status_since').map((trip) =>
        line(
          trip,
          waitText(minutesInStatus(trip, now)),
          isLate(trip, thresholds, now) ? 'late' : 'plain',
        ),
      ),
    })),
  ];
  const dueNext: WallSection = {
    title: 'Due next',
    icon: 'calendar-outline',
    tone: 'assigned',
    lines: assigned
      .filter((trip) => !isOverdue(trip, now))
      .map((trip) => line(trip, momentText(trip.planned_load_at, zone, now), 'quiet')),
  };
  return { sections, dueNext };
};
