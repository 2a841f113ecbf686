import { statusSetBy, stepOf } from '../eventKinds.ts';
import type { Actor, Instant, TripEvent, TripRecord } from '../model.ts';
import { Refusal } from '../refusal.ts';
import { hasReached } from '../statuses.ts';
import { DAY, MINUTE, msBetween } from '../time.ts';
import { lastEventSetting, standingStatusEvents } from '../timeline.ts';
import { write, type CommandContext, type EventOutcome } from './outcome.ts';

const OWN_VOID_MINUTES = 30;

type Voidable = Pick<TripEvent, 'recorded_by' | 'captured_at' | 'voided' | 'voided_by'>;

/** Why this person may not void an event, if they may not. */
export const voidProblem = (actor: Actor, event: Voidable, now: Instant) => {
  if (actor.role === 'supervisor') return undefined;
  if (event.recorded_by !== actor.id) return 'Only a supervisor can void someone else’s event';
  return msBetween(event.captured_at, now) > OWN_VOID_MINUTES * MINUTE
    ? `Only a supervisor can void an event after ${OWN_VOID_MINUTES} minutes`
    : undefined;
};

/** The status and clock that a trip returns to once this event is voided; null if it stays. */
export const rollbackOnVoid = ({ trip, events }: TripRecord, eventId: string) => {
  const after = events.map((event) => (event.id === eventId ? { ...event, voided: true } : event));
  const setter = lastEventSetting(after, trip.status);
  // A replacement billing is stored after the departure, so it follows one that has the same time.
  const holds = (event: TripEvent) => !event.voided && (event === setter || !event.billing);
  if (!setter || after.slice(after.indexOf(setter)).some(holds)) return null;
  const previous = standingStatusEvents(after).at(-1);
  const status = previous && statusSetBy(previous.type_key);
  return status && status !== trip.status ? { status, status_since: previous.occurred_at } : null;
};

/** Whether voiding this event leaves a trip Billed or Departed with a billing to replace. */
export const voidLeavesUnbilled = (record: TripRecord, event: TripEvent) =>
  event.type_key === 'billing' &&
  hasReached(record.trip.status, 'billed') &&
  !rollbackOnVoid(record, event.id);

/** The step that this void undoes, if that is too old to be recorded again at its true time. */
export const stepLostOnVoid = (record: TripRecord, event: TripEvent, now: Instant) => {
  if (voidLeavesUnbilled(record, event)) return undefined;
  const undone = rollbackOnVoid(record, event.id)
    ? lastEventSetting(record.events, record.trip.status)
    : event;
  const isLost = undone && stepOf(undone.type_key) && msBetween(undone.occurred_at, now) > DAY;
  return isLost ? undone : undefined;
};

/** An event once this person has voided it; undefined if it was voided already. */
export const voidedCopy = <Event extends Voidable>(
  target: Event,
  reason: string,
  { actor, now }: Pick<CommandContext, 'actor' | 'now'>,
): Event | undefined => {
  // A repeat of one's own void succeeds even once the time allowed has run out.
  const problem = target.voided_by !== actor.id && voidProblem(actor, target, now);
  if (problem) throw new Refusal('forbidden', problem);
  if (target.voided) return undefined;
  return {
    ...target,
    voided: true,
    void_reason: reason,
    voided_at: now,
    voided_by: actor.id,
    voided_by_name: actor.name,
  };
};

export const voidEvent = (
  record: TripRecord,
  { id, reason }: { id: string; reason: string },
  context: CommandContext,
): EventOutcome => {
  const target = record.events.find((event) => event.id === id);
  if (!target) throw new Refusal('not_found', 'Event not found');
  const event = voidedCopy(target, reason, context);
  if (!event) return { changed: false, record, event: target };

  const rollback = rollbackOnVoid(record, id);
  const trip = rollback ? { ...rollback, version: record.trip.version + 1 } : {};
  return { ...write(record, { trip, event }, context), event };
};
