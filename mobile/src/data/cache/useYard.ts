import type { Center, TimeZoneTables, User } from '@outgate/domain';
import { createContext, use } from 'react';
import type { YardApi } from '../../api/Api';
import type { TripCache } from './tripCache';

export interface Yard {
  api: YardApi;
  user: User;
  /** A wall screen, which runs on a `board` key: it shows Board and Docks, and changes nothing. */
  isWall: boolean;
  center: Center;
  /** Every center that the person works in. */
  centers: Center[];
  /** Already loaded into the domain. They are here so that a new table redraws every time shown. */
  timeZones: TimeZoneTables;
  tripCache: TripCache;
}

export const YardContext = createContext<Yard | null>(null);

/** The signed-in person, their center and their API, for every signed-in screen. */
export const useYard = () => {
  const yard = use(YardContext);
  if (!yard) throw new Error('useYard needs a signed-in person with a center');
  return yard;
};
