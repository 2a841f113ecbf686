import { lacksBilling } from '../flags.ts';
import type {
  BillingFields,
  FieldChange,
  Instant,
  TripChange,
  TripEvent,
  TripRecord,
} from '../model.ts';
import { idTaken, Refusal } from '../refusal.ts';
import { can, requirePermission, type Role } from '../roles.ts';
import type { TripStatus } from '../statuses.ts';
import { lastEventSetting } from '../timeline.ts';
import { requireStatus } from './guards.ts';
import { newEvent } from './newEvent.ts';
import {
  billingOf,
  differences,
  newValues,
  write,
  type CommandContext,
  type EventOutcome,
  type Outcome,
} from './outcome.ts';
import { addEvent } from './recording.ts';

const CORRECTABLE: TripStatus[] = ['billed', 'departed'];

/** Not a step: it takes the voided billing's time, and leaves the status and version alone. */
const replaceBilling = (
  record: TripRecord,
  { occurred_at, limit_minutes }: TripEvent,
  entered: Pick<TripEvent, 'id' | 'billing'>,
  context: CommandContext,
): EventOutcome => {
  requirePermission(context.actor.role, 'bill');
  const { trip } = record;
  const event = newEvent(
    {
      ...entered,
      trip_id: trip.id,
      type_key: 'billing',
      occurred_at,
      limit_minutes,
      trip_version: trip.version,
      revision: trip.revision + 1,
    },
    context,
  );
  return { ...write(record, { event }, context), event };
};

export const recordBilling = (
  record: TripRecord,
  { id, occurred_at, ...values }: BillingFields & { id: string; occurred_at?: Instant | null },
  context: CommandContext,
) => {
  const isRepeat = record.events.some((event) => event.id === id);
  const voided =
    !isRepeat && lacksBilling(record.trip) && lastEventSetting(record.events, 'billed');
  const head = { id, type_key: 'billing', occurred_at };
  const outcome = voided
    ? replaceBilling(record, voided, { id, billing: values }, context)
    : addEvent(record, head, context, () => ({ billing: values }));
  const billing = billingOf(outcome.event);
  if (!billing) throw idTaken('event');
  return { ...outcome, billing };
};

export const canCorrectBilling = (role: Role, { trip, billing }: TripRecord) =>
  can(role, 'bill') && CORRECTABLE.includes(trip.status) && billing !== null;

/** The billing fields that were corrected between two revisions, oldest first. */
const correctedBetween = (changes: readonly TripChange[], after: number, before = Infinity) =>
  changes
    .filter(({ kind }) => kind === 'billing_correction')
    .filter(({ revision }) => revision > after && revision < before)
    .flatMap(({ fields }) => fields);

/** An amount means nothing without its currency, so a change to either conflicts with both. */
const conflictKey = ({ field }: FieldChange) => (field === 'currency' ? 'amount_minor' : field);

/** Leaves `version` alone, so that a departure waiting in a phone's queue still goes through. */
export const correctBilling = (
  record: TripRecord,
  {
    reason,
    trip_revision,
    ...wanted
  }: Partial<BillingFields> & { reason: string; trip_revision?: number | null },
  context: CommandContext,
): Outcome => {
  requirePermission(context.actor.role, 'bill');
  requireStatus(record.trip, CORRECTABLE, 'Correcting billing');
  const billed = record.events.find(({ id }) => id === record.billing?.id);
  if (!billed?.billing) throw new Refusal('conflict', 'This trip’s billing is voided');
  const fields = differences(billed.billing, wanted);
  if (fields.length === 0) return { changed: false, record };

  const seen = trip_revision ?? record.trip.revision;
  const unseen = correctedBetween(record.changes, seen).map(conflictKey);
  if (billed.revision > seen || fields.some((field) => unseen.includes(conflictKey(field)))) {
    throw new Refusal('version_mismatch', 'Billing has changed since you last saw it');
  }
  const event = { ...billed, billing: { ...billed.billing, ...newValues(fields) } };
  return write(record, { event, change: { kind: 'billing_correction', reason, fields } }, context);
};

/** A record's events, with each billing as it was entered, before any correction. */
export const eventsAsEntered = ({ events, changes }: Pick<TripRecord, 'events' | 'changes'>) =>
  events.map((event): TripEvent => {
    if (!event.billing) return event;
    const later = events.filter(({ billing, revision }) => billing && revision > event.revision);
    const replacedAt = Math.min(...later.map(({ revision }) => revision));
    const billing = correctedBetween(changes, event.revision, replacedAt).reduceRight(
      (values, { field, from }) => ({ ...values, [field]: from }),
      event.billing,
    );
    return { ...event, billing };
  });
