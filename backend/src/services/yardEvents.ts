import { idTaken, requireCenter, requireVisible, type Caller } from '@outgate/domain';
import {
  clearedYardEvent,
  newYardEvent,
  voidedYardEvent,
  type YardEventChange,
  type YardEventEntry,
} from '@outgate/domain/server';
import type { TripDependencies } from '../core/dependencies.ts';
import { listDocks } from '../repositories/docks.ts';
import { listEventTypes } from '../repositories/eventTypes.ts';
import { findYardEvents, insertYardEvent, updateYardEvent } from '../repositories/yardEvents.ts';
import { requireUploadedPhotos } from './photos.ts';
import { updateStays } from './stays.ts';

export const readYardEvent = async (
  { pool }: Pick<TripDependencies, 'pool'>,
  caller: Caller,
  id: string,
) => requireVisible(caller, (await findYardEvents(pool, [id]))[0], 'Event');

export const recordYardEvent = async (
  deps: TripDependencies,
  caller: Caller,
  entry: YardEventEntry,
) => {
  const { pool, clock, publisher } = deps;
  const center = requireCenter(caller, entry.center_id);

  let [stored] = await findYardEvents(pool, [entry.id]);
  if (!stored) {
    const event = newYardEvent(entry, {
      docks: await listDocks(pool, center.id),
      event_types: await listEventTypes(pool, center.id),
      thresholds: [],
      actor: caller.user,
      now: clock.now().toISOString(),
      timezone: center.timezone,
    });
    await requireUploadedPhotos(pool, event);
    if (await insertYardEvent(pool, event)) {
      publisher.add([event]);
      return { created: true, event: await updateStays(deps, event) };
    }
    [stored] = await findYardEvents(pool, [entry.id]);
  }
  if (stored?.center_id !== center.id) throw idTaken('event');
  return { created: false, event: await updateStays(deps, stored) };
};

/** Judges the event afresh until there is nothing left to change, whoever wins a race. */
const changeYardEvent =
  (change: YardEventChange) =>
  async (deps: TripDependencies, caller: Caller, input: { id: string; reason: string }) => {
    const context = { actor: caller.user, now: deps.clock.now().toISOString() };
    for (;;) {
      const event = await readYardEvent(deps, caller, input.id);
      const next = change(event, input.reason, context);
      if (!next) return { event: await updateStays(deps, event) };
      if (await updateYardEvent(deps.pool, next)) deps.publisher.add([next]);
    }
  };

export const voidYardEvent = changeYardEvent(voidedYardEvent);

export const clearYardEventFlag = changeYardEvent(clearedYardEvent);
