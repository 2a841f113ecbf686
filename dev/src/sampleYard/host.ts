import type { Center, Dock } from '@outgate/domain';
import type { NewUser } from '@outgate/domain/schemas';
import type { Upload, YardApi } from '@outgate/mobile/src/api/Api.ts';
import type { UnitLook } from './unitDrawing.ts';

export type TripCalls = Pick<
  YardApi,
  | 'createTrip'
  | 'editTrip'
  | 'cancelTrip'
  | 'recordEvent'
  | 'voidEvent'
  | 'clearFlag'
  | 'recordYardEvent'
  | 'uploadPhoto'
  | 'recordBilling'
  | 'correctBilling'
  | 'setThreshold'
>;

/** One person's calls, made with the server's clock at the given time. */
export type CallsAt = (time: number) => TripCalls;

/** Where a sample yard is made: on the real server, or in memory. */
export interface YardHost {
  newId: () => string;
  photoOf: (look: UnitLook) => Promise<Upload>;
  addCenter: (fields: Pick<Center, 'code' | 'name' | 'timezone'>) => Promise<Center>;
  addDocks: (center: Center, labels: string[]) => Promise<Dock[]>;
  addPerson: (fields: Omit<NewUser, 'center_ids'>, centers: Center[]) => Promise<CallsAt>;
}
