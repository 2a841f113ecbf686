import { LIMITS, countText, dayAndClockText, type Instant } from '@outgate/domain';
import type { PendingOp, QueuedEvent } from './pendingOp';

/** An event that cannot be recorded as itself, as a note stamped now, so the evidence survives. */
export const asNote = (op: PendingOp, now: Instant): QueuedEvent => {
  const { trip_id, occurred_at, seal_no, pallet_count, note } = op.payload;
  const when = dayAndClockText(occurred_at, op.timezone);
  const text = [
    `${op.type_label} on ${when}, captured by ${op.owner.name} but not recorded.`,
    op.dock_label && `Dock: ${op.dock_label}.`,
    pallet_count && `Pallets: ${countText(pallet_count)}.`,
    note,
  ].filter(Boolean);
  return {
    trip_id,
    type_key: 'note',
    trip_version: null,
    occurred_at: now,
    captured_at: now,
    note: Array.from(text.join(' ')).slice(0, LIMITS.noteLength).join(''),
    seal_no,
    pallet_count: null,
    dock_id: null,
  };
};
