import { can, type Duty, type Role } from '@outgate/domain';
import type { ScreenName, TabName } from '../routes';

export interface Stop {
  name: ScreenName;
  /** Its address within its tab. */
  path: string;
  duty?: Duty;
}

export interface Tab {
  name: TabName;
  label: string;
  icon: 'grid' | 'list' | 'scan' | 'bar-chart' | 'ellipsis-horizontal-circle';
  path: string;
  duty?: Duty;
  /** The first is the tab's own screen. */
  stops: [Stop, ...Stop[]];
}

const TRIP = ':tripId([0-9a-f-]{36})';

const TRIP_STOPS: Stop[] = [
  { name: 'NewTrip', path: 'new', duty: 'planTrips' },
  { name: 'TripDetail', path: TRIP },
  { name: 'EditTrip', path: `${TRIP}/edit`, duty: 'planTrips' },
  { name: 'EventForm', path: `${TRIP}/record/:typeKey?` },
  { name: 'Billing', path: `${TRIP}/billing`, duty: 'bill' },
  { name: 'CorrectBilling', path: `${TRIP}/billing/correct`, duty: 'bill' },
];

const TABS: Tab[] = [
  {
    name: 'BoardTab',
    label: 'Board',
    icon: 'grid',
    path: 'board',
    stops: [
      { name: 'Board', path: '' },
      { name: 'Docks', path: 'docks' },
    ],
  },
  {
    name: 'TripsTab',
    label: 'Trips',
    icon: 'list',
    path: 'trips',
    stops: [
      { name: 'TripList', path: '' },
      { name: 'TripImport', path: 'import', duty: 'planTrips' },
    ],
  },
  {
    name: 'CaptureTab',
    label: 'Capture',
    icon: 'scan',
    path: 'capture',
    duty: 'workGate',
    stops: [{ name: 'Capture', path: '' }],
  },
  {
    name: 'ReportsTab',
    label: 'Reports',
    icon: 'bar-chart',
    path: 'reports',
    duty: 'readReports',
    stops: [{ name: 'Reports', path: '' }],
  },
  {
    name: 'MoreTab',
    label: 'More',
    icon: 'ellipsis-horizontal-circle',
    path: 'more',
    stops: [
      { name: 'More', path: '' },
      { name: 'Profile', path: 'profile' },
      { name: 'SyncQueue', path: 'sync-queue' },
      { name: 'Admin', path: 'admin', duty: 'administer' },
      { name: 'AdminDocks', path: 'admin/docks', duty: 'administer' },
      { name: 'AdminEventTypes', path: 'admin/event-types', duty: 'administer' },
      { name: 'AdminThresholds', path: 'admin/thresholds', duty: 'administer' },
      { name: 'AdminPeople', path: 'admin/people', duty: 'administer' },
      { name: 'AdminPerson', path: 'admin/person/:userId?', duty: 'administer' },
      { name: 'AdminLog', path: 'admin/log', duty: 'administer' },
    ],
  },
];

/** The tabs that a role has, each with the screens that the role may open in it. */
export const tabsFor = (role: Role): Tab[] => {
  const allowed = ({ duty }: { duty?: Duty }) => !duty || can(role, duty);
  return TABS.filter(allowed).map(({ stops: [first, ...rest], ...tab }) => ({
    ...tab,
    stops: [first, ...[...rest, ...TRIP_STOPS].filter(allowed)],
  }));
};
