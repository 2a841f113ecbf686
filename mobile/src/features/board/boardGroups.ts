import {
  OPEN_STATUSES,
  STATUS_NAMES,
  YARD_STATUSES,
  naturalOrder,
  type Trip,
  type TripStatus,
  type UnitInside,
} from '@outgate/domain';
import type { IconName } from '../../components/Icon';
import { STATUS_ICONS } from '../../components/StatusPill';
import type { Tone } from '../../theme/theme';
import type { BoardFilter, BoardLists, FlaggedEvent } from './boardLists';

export type BoardItem = Trip | UnitInside | FlaggedEvent;

export interface GroupLook {
  title: string;
  icon: IconName;
  tone: Tone;
}

export interface BoardGroup extends GroupLook {
  /** Set on a group of trips. */
  status?: TripStatus;
  items: BoardItem[];
  lateCount?: number;
  overdueCount?: number;
}

export const statusLook = (status: TripStatus): GroupLook => ({
  title: STATUS_NAMES[status],
  icon: STATUS_ICONS[status],
  tone: status,
});

/** By place, in the order that someone would walk the yard to account for everyone. */
const insideGroups = (units: UnitInside[]): BoardGroup[] => [
  {
    title: 'At a dock',
    icon: 'business-outline',
    tone: 'accent',
    items: units
      .filter(({ dock_label }) => dock_label)
      .sort((a, b) => naturalOrder(a.dock_label ?? '', b.dock_label ?? '')),
  },
  {
    title: 'In the yard',
    icon: 'enter-outline',
    tone: 'accent',
    items: units.filter(({ trip, dock_label }) => trip && !dock_label),
  },
  {
    title: 'Visitors',
    icon: 'person-outline',
    tone: 'accent',
    items: units.filter(({ trip }) => !trip),
  },
];

/** A filter's groups, empty ones too. */
export const boardGroups = (lists: BoardLists, filter: BoardFilter): BoardGroup[] => {
  if (filter === 'inside') return insideGroups(lists.units);
  const [late, overdue] = [new Set(lists.late), new Set(lists.overdue)];
  const inStatus = (status: TripStatus): BoardGroup => {
    const items = lists[filter].filter((trip) => trip.status === status);
    return {
      ...statusLook(status),
      status,
      items,
      lateCount: items.filter((trip) => late.has(trip)).length,
      overdueCount: items.filter((trip) => overdue.has(trip)).length,
    };
  };
  if (filter !== 'flagged') return YARD_STATUSES.map(inStatus);
  // What may still be in the yard comes before what has left it.
  return [
    ...OPEN_STATUSES.map(inStatus),
    { title: 'No trip', icon: 'flag-outline', tone: 'neutral', items: lists.flaggedEvents },
    inStatus('cancelled'),
    inStatus('departed'),
  ];
};

/** The groups that a list shows. Under Late, the units that are inside come first. */
export const listedGroups = (groups: BoardGroup[], filter: BoardFilter, only?: TripStatus) => {
  const rank = ({ status }: BoardGroup) => Number(filter === 'late' && status === 'assigned');
  return groups
    .filter(({ status, items }) => items.length > 0 && (!only || status === only))
    .sort((a, b) => rank(a) - rank(b));
};

/** A group as a screen reader says it: "Assigned: 4, 1 overdue, 2 late". */
export const groupText = ({ title, items, overdueCount, lateCount }: BoardGroup) =>
  [
    `${title}: ${items.length}`,
    overdueCount && `${overdueCount} overdue`,
    lateCount && `${lateCount} late`,
  ]
    .filter(Boolean)
    .join(', ');
