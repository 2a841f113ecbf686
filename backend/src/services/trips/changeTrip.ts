import {
  idTaken,
  requireCenter,
  requireVisible,
  SIGHTING_KEYS,
  type Caller,
  type Outcome,
} from '@outgate/domain';
import {
  applyCommand,
  type CommandInput,
  type CommandKind,
  type CommandOutcome,
  type TripCommand,
} from '@outgate/domain/server';
import type { TripDependencies } from '../../core/dependencies.ts';
import { violates } from '../../database/failures.ts';
import type { Db } from '../../database/pool.ts';
import { inTransaction } from '../../database/transaction.ts';
import {
  findEventPlace,
  findRecordAndSetup,
  lockTrip,
  storeOutcome,
} from '../../repositories/tripRecords.ts';
import { requireUploadedPhotos } from '../photos.ts';
import { updateStays } from '../stays.ts';
import { clearYardEventFlag, voidYardEvent } from '../yardEvents.ts';

const setupNamedBy = ({ input }: TripCommand) => ('type_key' in input ? input : {});

const store = async (db: Db, outcome: Outcome) => {
  if (outcome.event?.revision === outcome.record.trip.revision) {
    await requireUploadedPhotos(db, outcome.event);
  }
  try {
    return await storeOutcome(db, outcome);
  } catch (error) {
    throw violates(error, 'trip_events_pkey') ? idTaken('event') : error;
  }
};

const bearsOnStays = ({ record, event, change }: Outcome) =>
  record.trip.stay !== null ||
  change?.kind === 'edit' ||
  SIGHTING_KEYS.some((key) => key === event?.type_key);

/** Every write to an existing trip: load it, ask the domain, store the answer, publish it. */
export const changeTrip = async <Kind extends CommandKind>(
  { pool, clock, publisher }: TripDependencies,
  caller: Caller,
  tripId: string,
  command: TripCommand<Kind>,
): Promise<CommandOutcome<Kind>> => {
  /** Gives nothing if another write came between the load and the store. */
  const attempt = async (db: Db) => {
    const found = await findRecordAndSetup(db, tripId, setupNamedBy(command));
    const { record, setup, center_id } = requireVisible(caller, found, 'Trip');
    const outcome = applyCommand(record, command, {
      ...setup,
      actor: caller.user,
      now: clock.now().toISOString(),
      timezone: requireCenter(caller, center_id).timezone,
    });
    return !outcome.changed || (await store(db, outcome)) ? outcome : undefined;
  };

  // Races are rare, so the first attempt takes no lock. The loser of a race retries under the lock.
  let outcome = await attempt(pool);
  while (!outcome) {
    outcome = await inTransaction(pool, (db) => lockTrip(db, tripId).then(() => attempt(db)));
  }
  if (outcome.changed) publisher.add([outcome.record.trip]);
  if (!bearsOnStays(outcome)) return outcome;
  return { ...outcome, record: await updateStays({ pool, clock, publisher }, outcome.record) };
};

const tripIdOf = async (db: Db, caller: Caller, eventId: string) =>
  requireVisible(caller, await findEventPlace(db, eventId), 'Event').trip_id;

export const voidEvent = async (
  deps: TripDependencies,
  caller: Caller,
  input: CommandInput<'voidEvent'>,
) => {
  const tripId = await tripIdOf(deps.pool, caller, input.id);
  if (!tripId) return voidYardEvent(deps, caller, input);
  const { record, event } = await changeTrip(deps, caller, tripId, { kind: 'voidEvent', input });
  return { trip: record.trip, event };
};

export const clearFlag = async (
  deps: TripDependencies,
  caller: Caller,
  input: CommandInput<'clearFlag'>,
) => {
  const tripId = await tripIdOf(deps.pool, caller, input.id);
  if (!tripId) return clearYardEventFlag(deps, caller, input);
  const { record } = await changeTrip(deps, caller, tripId, { kind: 'clearFlag', input });
  return { trip: record.trip };
};
