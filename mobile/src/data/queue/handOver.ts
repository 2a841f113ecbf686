import {
  LIMITS,
  SYSTEM_EVENT_KEYS,
  TRIP_IS_CANCELLED,
  dayAndClockText,
  eventName,
  isUnitMove,
  mergeSeen,
  noteSentences,
  startingRulesOf,
  yardEventName,
  type Instant,
} from '@outgate/domain';
import { authorOf, queuedFields, type PendingOp, type TripOp } from './pendingOp';

type Person = PendingOp['owner'];

const noteOf = (...sentences: unknown[]) =>
  Array.from(sentences.filter(Boolean).join(' ')).slice(0, LIMITS.noteLength).join('');

const ownedBy = (op: PendingOp, { id, name }: Person) => ({
  owner: { id, name },
  author: authorOf(op),
});

/** The event as it was captured, to be sent by another person. Its note names its author. */
export const takenOver = (op: PendingOp, taker: Person): Partial<PendingOp> => {
  if (taker.id === op.owner.id) return {};
  const credit = !op.author && `Taken over from ${op.owner.name}, who captured it.`;
  return {
    ...ownedBy(op, taker),
    payload: { ...op.payload, note: noteOf(credit, op.payload.note) },
  };
};

/** Whether the gate let a unit go, not knowing that its trip was cancelled. */
export const leftOnCancelledTrip = ({ payload, last_error }: PendingOp) =>
  payload.type_key === 'departure' && last_error === TRIP_IS_CANCELLED;

/**
 * An event that cannot be recorded as itself, as a note stamped now, so the evidence survives. A
 * cancelled trip's unit is inside until it leaves, so the note of its departure goes on that exit.
 */
export const keptAsNote = (op: PendingOp, keeper: Person, now: Instant): Partial<PendingOp> => {
  const { trip_id, occurred_at, captured_at, note } = op.payload;
  const head = leftOnCancelledTrip(op)
    ? { type_key: 'gate:exit', occurred_at, captured_at }
    : { type_key: 'note', occurred_at: now, captured_at: now };
  const when = dayAndClockText(occurred_at, op.timezone);
  return {
    ...ownedBy(op, keeper),
    type_label: eventName(head.type_key),
    dock_label: null,
    queued_start_id: undefined,
    payload: {
      // An incident that an earlier release queued does not say that it raises a flag.
      ...queuedFields('note', { ...startingRulesOf(op.payload.type_key), ...op.payload }),
      trip_id,
      ...head,
      trip_version: null,
      note: noteOf(
        `${op.type_label} on ${when}, captured by ${authorOf(op).name} but not recorded.`,
        ...noteSentences({ ...op.payload, dock_label: op.dock_label }),
        note,
      ),
    },
  };
};

/** With no trip, a unit at the gate is a visitor. A center's own types need no trip. */
const typeWithNoTrip = (typeKey: string) => {
  if (typeKey === 'arrival' || typeKey === 'gate:entry') return 'gate:entry';
  if (typeKey === 'departure' || typeKey === 'gate:exit') return 'gate:exit';
  return SYSTEM_EVENT_KEYS.some((key) => key === typeKey) ? 'note' : typeKey;
};

/** An event that its trip cannot take, as one with no trip. It keeps its time and photos. */
export const keptWithNoTrip = (op: TripOp, keeper: Person): Partial<PendingOp> => {
  const { trip, payload } = op;
  const type_key = typeWithNoTrip(payload.type_key);
  const isCentersOwn = type_key !== 'note' && !isUnitMove(type_key);
  return {
    ...ownedBy(op, keeper),
    trip: null,
    type_label: isCentersOwn ? op.type_label : yardEventName(type_key),
    dock_label: null,
    queued_start_id: undefined,
    payload: {
      ...payload,
      trip_id: null,
      type_key,
      trip_version: null,
      // The dock may have been lost along with the trip.
      dock_id: null,
      seen: isUnitMove(type_key) ? mergeSeen(trip, payload.seen) : null,
      note: noteOf(
        `${op.type_label} for ${trip.code}, captured by ${authorOf(op).name} but not recorded on that trip.`,
        ...noteSentences({ dock_id: payload.dock_id, dock_label: op.dock_label }),
        payload.note,
      ),
    },
  };
};
