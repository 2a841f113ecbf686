import { randomUUID } from 'node:crypto';
import type { Dependencies, TripDependencies } from '@outgate/backend/core/dependencies.ts';
import { OPERATOR } from '@outgate/backend/services/admin/adminChange.ts';
import { addCenter } from '@outgate/backend/services/admin/centers.ts';
import { addDocks } from '@outgate/backend/services/admin/docks.ts';
import { addUser } from '@outgate/backend/services/admin/people.ts';
import { setThreshold } from '@outgate/backend/services/admin/thresholds.ts';
import { storePhoto } from '@outgate/backend/services/photos.ts';
import { changeTrip, clearFlag, voidEvent } from '@outgate/backend/services/trips/changeTrip.ts';
import { createTrip } from '@outgate/backend/services/trips/openTrips.ts';
import { recordYardEvent } from '@outgate/backend/services/yardEvents.ts';
import { DAY, type Caller, type Outcome, type Trip } from '@outgate/domain';
import type { CommandInput, CommandKind } from '@outgate/domain/server';
import type { EventReceipt } from '@outgate/mobile/src/api/Api.ts';
import type { TripCalls, YardHost } from './host.ts';
import { unitPhoto } from './unitPhoto.ts';

type Stores = Pick<Dependencies, 'pool' | 'photos'>;

const asReply = <Result extends Outcome>(outcome: Result) => ({ ...outcome, ...outcome.record });

const serviceCalls = (deps: Stores & TripDependencies, caller: Caller): TripCalls => {
  const change = <Kind extends CommandKind>(id: string, kind: Kind, input: CommandInput<Kind>) =>
    changeTrip(deps, caller, id, { kind, input }).then(asReply);
  return {
    createTrip: (trip) => createTrip(deps, caller, trip),
    editTrip: (id, edit) => change(id, 'editTrip', edit),
    cancelTrip: (id, reason) => change(id, 'cancelTrip', { reason, event_id: randomUUID() }),
    recordBilling: (id, billing) => change(id, 'recordBilling', { ...billing, id: randomUUID() }),
    correctBilling: (id, correction) => change(id, 'correctBilling', correction),
    recordEvent: (event) => change(event.trip_id, 'recordEvent', event),
    voidEvent: (id, reason) => voidEvent(deps, caller, { id, reason }) as Promise<EventReceipt>,
    clearFlag: (id, reason) => clearFlag(deps, caller, { id, reason }) as Promise<{ trip: Trip }>,
    recordYardEvent: (event) => recordYardEvent(deps, caller, event),
    setThreshold: (edit) => setThreshold(deps, caller, edit),
    uploadPhoto: async ({ file, ...photo }) =>
      storePhoto(deps, caller, {
        ...photo,
        bytes: Buffer.from(await (file as Blob).arrayBuffer()),
      }),
  };
};

/** Makes the sample yard through the server's own services, handing each call its clock. */
export const serverHost = (stores: Stores): YardHost => {
  // Nobody is watching yet.
  const publisher = { add: () => {}, finished: async () => {} };
  const depsAt = (time: number) => ({
    ...stores,
    publisher,
    clock: { now: () => new Date(time) },
  });
  const atSetup = depsAt(Date.now() - 32 * DAY);
  return {
    newId: randomUUID,
    photoOf: async (look) => new Blob([await unitPhoto(look)]),
    addCenter: (fields) => addCenter(atSetup, fields),
    addDocks: ({ id }, labels) => addDocks(atSetup, OPERATOR, { center_id: id, labels }),
    addPerson: async (fields, centers) => {
      const center_ids = centers.map(({ id }) => id);
      const { user } = await addUser(atSetup, OPERATOR, { ...fields, center_ids });
      return (time) => serviceCalls(depsAt(time), { user, centers });
    },
  };
};
