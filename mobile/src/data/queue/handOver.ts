import { LIMITS, dayAndClockText, noteSentences, type Instant } from '@outgate/domain';
import { authorOf, queuedFields, type PendingOp } from './pendingOp';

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

/** An event that cannot be recorded as itself, as a note stamped now, so the evidence survives. */
export const keptAsNote = (op: PendingOp, keeper: Person, now: Instant): Partial<PendingOp> => {
  const { trip_id, occurred_at, note } = op.payload;
  const when = dayAndClockText(occurred_at, op.timezone);
  return {
    ...ownedBy(op, keeper),
    type_label: 'Note',
    dock_label: null,
    queued_start_id: undefined,
    payload: {
      ...queuedFields('note', op.payload),
      trip_id,
      type_key: 'note',
      trip_version: null,
      occurred_at: now,
      captured_at: now,
      note: noteOf(
        `${op.type_label} on ${when}, captured by ${authorOf(op).name} but not recorded.`,
        ...noteSentences({ ...op.payload, dock_label: op.dock_label }),
        note,
      ),
    },
  };
};
