import type { BillingFigures, Instant, TripRecord } from '../model.ts';
import { Refusal } from '../refusal.ts';
import { can, requireDuty, type Role } from '../roles.ts';
import type { TripStatus } from '../statuses.ts';
import { requireStatus } from './guards.ts';
import {
  billingOf,
  differences,
  newValues,
  write,
  type CommandContext,
  type Outcome,
} from './outcome.ts';
import { addEvent } from './recording.ts';

const CORRECTABLE: TripStatus[] = ['billed', 'departed'];

export const recordBilling = (
  record: TripRecord,
  { id, occurred_at, ...figures }: BillingFigures & { id: string; occurred_at?: Instant | null },
  context: CommandContext,
) => {
  const head = { id, type_key: 'billing', occurred_at };
  const outcome = addEvent(record, head, context, () => ({ billing: figures }));
  const billing = billingOf(outcome.event);
  if (!billing) throw new Refusal('duplicate', 'Another event has this id');
  return { ...outcome, billing };
};

export const canCorrectBilling = (role: Role, { trip, billing }: TripRecord) =>
  can(role, 'bill') && CORRECTABLE.includes(trip.status) && billing !== null;

/** Leaves `version` alone, so that a departure waiting in a phone's queue still goes through. */
export const correctBilling = (
  record: TripRecord,
  { reason, ...wanted }: Partial<BillingFigures> & { reason: string },
  context: CommandContext,
): Outcome => {
  requireDuty(context.actor.role, 'bill');
  requireStatus(record.trip, CORRECTABLE, 'Correcting billing');
  const billed = record.events.find(({ id }) => id === record.billing?.id);
  if (!billed?.billing) throw new Refusal('conflict', 'This trip’s billing is voided');
  const fields = differences(billed.billing, wanted);
  if (fields.length === 0) return { changed: false, record };
  const event = { ...billed, billing: { ...billed.billing, ...newValues(fields) } };
  return write(record, { event, change: { kind: 'billing_correction', reason, fields } }, context);
};
