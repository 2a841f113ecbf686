import { zodResolver } from '@hookform/resolvers/zod';
import {
  Refusal,
  amountText,
  differences,
  localDay,
  newValues,
  pickedTimeProblem,
  readAmount,
  type BillingFields,
  type Currency,
  type FieldChange,
  type Trip,
  type TripRecord,
} from '@outgate/domain';
import { billingCorrectionSchema, newBillingSchema, rule } from '@outgate/domain/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useOnlineAction } from '../../data/cache/useOnlineAction';
import { useYard } from '../../data/cache/useYard';
import { useDraftState } from '../../hooks/useDraft';
import { now } from '../../services/clock';
import type { EditConflict } from '../common/ConflictDialog';
import { rememberCurrency } from './lastCurrency';

const typedAmount = (currency: Currency) =>
  z.string().transform((text, context) => {
    const { minor, problem } = readAmount(text, currency);
    if (problem !== undefined) context.addIssue({ code: 'custom', message: problem });
    return minor ?? z.NEVER;
  });

const billingFormSchema = (trip: Trip, timezone: string, currency: Currency, correcting: boolean) =>
  newBillingSchema.omit({ id: true }).extend({
    amount_minor: typedAmount(currency),
    occurred_at: newBillingSchema.shape.occurred_at.superRefine(
      rule((time) => {
        const bounds = { earliest: trip.loaded_at ?? undefined, latest: now(), timezone };
        return time ? pickedTimeProblem(time, bounds) : undefined;
      }),
    ),
    reason: correcting ? billingCorrectionSchema.shape.reason : z.string(),
  });

type BillingValues = z.input<ReturnType<typeof billingFormSchema>>;
type BillingEntry = z.output<ReturnType<typeof billingFormSchema>>;

/** A billing's values, and the trip's revision when they were read. */
export interface SeenBilling {
  figures: BillingFields;
  revision: number;
}

export const billingSeenIn = ({
  events,
  changes,
  billing,
}: TripRecord): SeenBilling | undefined => {
  const figures = events.find(({ id }) => id === billing?.id)?.billing;
  // Not the trip's own revision, which a push raises before the billing has been read again.
  const revision = Math.max(...[...events, ...changes].map((entry) => entry.revision));
  return figures ? { figures, revision } : undefined;
};

const asTyped = (figures: BillingFields) => ({
  ...figures,
  amount_minor: amountText(figures.amount_minor).replaceAll(',', ''),
});

/**
 * The form that bills a trip or, given its billing, corrects that. If someone else corrected the
 * same field meanwhile, nothing is saved and `conflict` says what they did.
 */
export const useBillingForm = (trip: Trip, currency: Currency, billing?: SeenBilling) => {
  const { api, center, tripCache } = useYard();
  const [id] = useDraftState('id', () => randomUUID());
  const [seen, setSeen] = useDraftState('seen', billing);
  const [conflict, setConflict] = useState<EditConflict | null>(null);
  const form = useForm<BillingValues, unknown, BillingEntry>({
    resolver: (values, ...rest) => {
      const schema = billingFormSchema(trip, center.timezone, values.currency, seen !== undefined);
      return zodResolver(schema)(values, ...rest);
    },
    defaultValues: {
      document_no: '',
      amount_minor: '',
      currency,
      document_date: localDay(now(), center.timezone),
      ...(seen && asTyped(seen.figures)),
      occurred_at: null,
      reason: '',
    },
  });

  const bill = async ({ reason, occurred_at, ...figures }: BillingEntry) => {
    const receipt = await api.recordBilling(trip.id, { ...figures, id, occurred_at });
    tripCache.absorb(receipt);
    await rememberCurrency(figures.currency);
    // An earlier try was stored but its reply was lost, and the form has been changed since.
    if (receipt.billing && differences(receipt.billing, figures).length > 0) {
      const correction = { ...figures, reason: 'Changed before the first save was confirmed' };
      tripCache.absorb(await api.correctBilling(trip.id, correction));
    }
    return receipt.trip;
  };

  const reconcile = async (before: SeenBilling, mine: FieldChange[]) => {
    const record = await api.tripRecord(trip.id);
    tripCache.absorb(record);
    const latest = billingSeenIn(record);
    if (!latest) throw new Error('This trip’s billing has just been voided.');
    const merged = asTyped({ ...latest.figures, ...newValues(mine) });
    form.reset({ ...form.getValues(), ...merged }, { keepDefaultValues: true });
    setSeen(latest);

    const isNew = ({ revision }: { revision: number }) => revision > before.revision;
    const replacement = record.events.filter(isNew).findLast((event) => event.billing);
    setConflict({
      changes: record.changes.filter(isNew),
      news: !!replacement && `It was voided, and ${replacement.recorded_by_name} recorded another.`,
      theirs: differences(before.figures, latest.figures),
      mine,
    });
    return null;
  };

  // Only what this person changed is sent, so someone else's correction of another field is kept.
  const correct = async (
    before: SeenBilling,
    { reason, occurred_at, ...figures }: BillingEntry,
  ) => {
    const mine = differences(before.figures, figures);
    if (mine.length === 0) throw new Error('Change at least one figure to correct the billing.');
    try {
      const correction = { ...newValues(mine), reason, trip_revision: before.revision };
      const receipt = await api.correctBilling(trip.id, correction);
      tripCache.absorb(receipt);
      return receipt.trip;
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'version_mismatch')) throw error;
      return reconcile(before, mine);
    }
  };

  const saving = useOnlineAction('Billing', (entry: BillingEntry) =>
    seen ? correct(seen, entry) : bill(entry),
  );

  return { form, saving, conflict, dismissConflict: () => setConflict(null) };
};
