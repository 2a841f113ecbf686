import type { KeyAccess } from '@outgate/domain';

export const ACCESS_NAMES: Record<KeyAccess, string> = {
  read: 'Read only',
  traffic: 'Traffic',
  operations: 'Operations',
  board: 'Board only',
};

export const ACCESS_HINTS: Record<KeyAccess, string> = {
  read: 'Reads trips, billing and reports, and changes nothing.',
  traffic: 'Creates, imports, bills and cancels trips, and reads reports.',
  operations: 'Records arrivals, loading and departures, and reads trips.',
  board: 'Reads Board and Docks, with no money, seals, notes or phone numbers.',
};
