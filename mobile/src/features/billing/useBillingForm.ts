import { zodResolver } from '@hookform/resolvers/zod';
import {
  amountText,
  differences,
  localDay,
  newValues,
  pickedTimeProblem,
  readAmount,
  type Billing,
  type Currency,
  type Trip,
} from '@outgate/domain';
import { billingCorrectionSchema, newBillingSchema, rule } from '@outgate/domain/schemas';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useDraftState } from '../../hooks/useDraft';
import { now } from '../../services/clock';
import { useOnlineAction } from '../yard/useOnlineAction';
import { useYard } from '../yard/useYard';
import { rememberCurrency } from './lastCurrency';

const typedAmount = z.string().transform((text, context) => {
  const { minor, problem } = readAmount(text);
  if (problem !== undefined) context.addIssue({ code: 'custom', message: problem });
  return minor ?? z.NEVER;
});

const billingFormSchema = (trip: Trip, timezone: string, correcting: boolean) =>
  newBillingSchema.omit({ id: true }).extend({
    amount_minor: typedAmount,
    occurred_at: newBillingSchema.shape.occurred_at.superRefine(
      rule((time) => {
        const bounds = { earliest: trip.loaded_at ?? undefined, latest: now(), timezone };
        return time ? pickedTimeProblem(time, bounds) : undefined;
      }),
    ),
    reason: correcting ? billingCorrectionSchema.shape.reason : z.string(),
  });

type BillingEntry = z.output<ReturnType<typeof billingFormSchema>>;

/** The one form that bills a trip or, given its billing, corrects that. */
export const useBillingForm = (trip: Trip, currency: Currency, billing?: Billing) => {
  const { api, center, tripCache } = useYard();
  const [{ id, seen }] = useDraftState('opened', () => ({ id: randomUUID(), seen: billing }));
  const form = useForm({
    resolver: zodResolver(billingFormSchema(trip, center.timezone, seen !== undefined)),
    defaultValues: {
      document_no: seen?.document_no ?? '',
      amount_minor: seen ? amountText(seen.amount_minor).replaceAll(',', '') : '',
      currency,
      document_date: seen?.document_date ?? localDay(now(), center.timezone),
      occurred_at: null,
      reason: '',
    },
  });

  const bill = async ({ reason, occurred_at, ...figures }: BillingEntry) => {
    const receipt = await api.recordBilling(trip.id, { ...figures, id, occurred_at });
    tripCache.absorb(receipt);
    await rememberCurrency(figures.currency);
    // An earlier try got through without its reply, and the form has been changed since.
    if (receipt.billing && differences(receipt.billing, figures).length > 0) {
      const correction = { ...figures, reason: 'Changed before the first save was confirmed' };
      tripCache.absorb(await api.correctBilling(trip.id, correction));
    }
  };

  // Only what this person changed is sent, so someone else's correction of another figure stands.
  const correct = async (before: Billing, { reason, occurred_at, ...figures }: BillingEntry) => {
    const changed = differences(before, figures);
    if (changed.length === 0) throw new Error('Change at least one figure to correct the billing.');
    tripCache.absorb(await api.correctBilling(trip.id, { ...newValues(changed), reason }));
  };

  const saving = useOnlineAction('Billing', async (entry: BillingEntry) => {
    await (seen ? correct(seen, entry) : bill(entry));
    return entry;
  });

  return { form, saving };
};
