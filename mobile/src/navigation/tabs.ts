import { can, type Permission, type Role } from '@outgate/domain';
import type { ScreenName, TabName } from '../routes';

interface TabScreen {
  name: ScreenName;
  /** Its address within its tab. */
  path: string;
  permission?: Permission;
}

export interface Tab {
  name: TabName;
  label: string;
  icon: 'grid' | 'list' | 'scan' | 'bar-chart' | 'ellipsis-horizontal-circle';
  path: string;
  permission?: Permission;
  /** The first is the tab's own screen. */
  screens: [TabScreen, ...TabScreen[]];
}

const UUID = '([0-9a-f-]{36})';
const TRIP = `:tripId${UUID}`;

const IN_EVERY_TAB: TabScreen[] = [
  { name: 'NewTrip', path: 'new', permission: 'planTrips' },
  { name: 'TripDetail', path: TRIP },
  { name: 'EditTrip', path: `${TRIP}/edit`, permission: 'planTrips' },
  { name: 'EventForm', path: `${TRIP}/record/:typeKey?` },
  { name: 'Billing', path: `${TRIP}/billing`, permission: 'bill' },
  { name: 'CorrectBilling', path: `${TRIP}/billing/correct`, permission: 'bill' },
  { name: 'YardEventForm', path: 'record/:visitor?' },
  { name: 'YardEvent', path: `event/:eventId${UUID}` },
];

const BOARD: TabScreen = { name: 'Board', path: '' };
const DOCKS: TabScreen = { name: 'Docks', path: 'docks' };
const WALL: TabScreen = { name: 'Wall', path: 'wall/:center?' };

const BOARD_TAB: Tab = {
  name: 'BoardTab',
  label: 'Board',
  icon: 'grid',
  path: 'board',
  screens: [BOARD, DOCKS, WALL],
};

/** All that a wall screen can open. It starts at the wall view. */
export const WALL_SCREEN_TABS: Tab[] = [{ ...BOARD_TAB, screens: [WALL, BOARD, DOCKS] }];

const TABS: Tab[] = [
  BOARD_TAB,
  {
    name: 'TripsTab',
    label: 'Trips',
    icon: 'list',
    path: 'trips',
    screens: [
      { name: 'TripList', path: '' },
      { name: 'TripImport', path: 'import', permission: 'planTrips' },
    ],
  },
  {
    name: 'CaptureTab',
    label: 'Capture',
    icon: 'scan',
    path: 'capture',
    permission: 'workGate',
    screens: [{ name: 'Capture', path: '' }],
  },
  {
    name: 'ReportsTab',
    label: 'Reports',
    icon: 'bar-chart',
    path: 'reports',
    permission: 'readReports',
    screens: [
      { name: 'Reports', path: '' },
      { name: 'EventLog', path: 'log' },
    ],
  },
  {
    name: 'MoreTab',
    label: 'More',
    icon: 'ellipsis-horizontal-circle',
    path: 'more',
    screens: [
      { name: 'More', path: '' },
      { name: 'Profile', path: 'profile' },
      { name: 'SyncQueue', path: 'sync-queue' },
      { name: 'Admin', path: 'admin', permission: 'administer' },
      { name: 'AdminDocks', path: 'admin/docks', permission: 'administer' },
      { name: 'AdminEventTypes', path: 'admin/event-types', permission: 'administer' },
      { name: 'AdminThresholds', path: 'admin/thresholds', permission: 'administer' },
      { name: 'AdminPeople', path: 'admin/people', permission: 'administer' },
      { name: 'AdminPerson', path: 'admin/person/:userId?', permission: 'administer' },
      { name: 'AdminKeys', path: 'admin/keys', permission: 'administer' },
      { name: 'AdminLog', path: 'admin/log', permission: 'administer' },
    ],
  },
];

/** The tabs that a role has, each with the screens that the role may open in it. */
export const tabsFor = (role: Role): Tab[] => {
  const allowed = ({ permission }: { permission?: Permission }) =>
    !permission || can(role, permission);
  return TABS.filter(allowed).map(({ screens: [first, ...rest], ...tab }) => ({
    ...tab,
    screens: [first, ...[...rest, ...IN_EVERY_TAB].filter(allowed)],
  }));
};
