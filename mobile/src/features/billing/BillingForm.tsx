import {
  CURRENCIES,
  STATUS_NAMES,
  countText,
  hasReached,
  lacksBilling,
  moneyText,
  plateOf,
  readAmount,
  type Currency,
  type Trip,
} from '@outgate/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import { useSaveAndLeave } from '../../components/form/useSaveAndLeave';
import { Screen } from '../../components/Screen';
import { toast } from '../../components/toasts';
import { useYard } from '../../data/cache/useYard';
import { useWideScreen } from '../../hooks/useWideScreen';
import { useYardNavigation } from '../../routes';
import { themedStyles } from '../../theme/themedStyles';
import { ConflictDialog } from '../common/ConflictDialog';
import { useBillingForm, type SeenBilling } from './useBillingForm';

const CURRENCY_CHOICES = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

const WORDS = {
  billing: { title: 'Record billing', button: 'Save billing', done: 'Billing saved' },
  correcting: { title: 'Correct billing', button: 'Save correction', done: 'Correction saved' },
};

interface BillingFormProps {
  trip: Trip;
  startCurrency: Currency;
  /** The billing to correct. Without it, the trip is being billed. */
  billing?: SeenBilling;
}

/** The form for a trip's invoice or waybill, new or corrected. */
export const BillingForm = ({ trip, startCurrency, billing }: BillingFormProps) => {
  const styles = useStyles();
  const navigation = useYardNavigation();
  const atDesk = useWideScreen();
  const { timezone } = useYard().center;
  const words = billing ? WORDS.correcting : WORDS.billing;
  const { form, saving, conflict, dismissConflict } = useBillingForm(trip, startCurrency, billing);
  const { save, footer } = useSaveAndLeave(words.button, { form, saving }, () => {
    toast.good(words.done);
    navigation.popTo('TripDetail', { tripId: trip.id });
  });

  const { control, trigger, getValues } = form;
  const [amount, currency] = useWatch({ control, name: ['amount_minor', 'currency'] });
  const { minor } = readAmount(amount, currency);
  // A sign in the amount has to agree with the currency, so choosing one checks the amount again.
  useEffect(() => {
    if (getValues('amount_minor')) void trigger('amount_minor');
  }, [currency, getValues, trigger]);

  const replacing = !billing && lacksBilling(trip);
  const overtaken = !billing && !replacing && trip.status !== 'loaded' && saving.isIdle;
  const billed = billing?.figures;

  return (
    <Screen title={words.title} subtitle={`${trip.code} · ${plateOf(trip)}`} footer={footer}>
      {overtaken && (
        <Banner
          message={
            hasReached(trip.status, 'billed')
              ? 'This trip is already billed.'
              : `This trip is ${STATUS_NAMES[trip.status]}. Only a Loaded trip can be billed.`
          }
        />
      )}
      {replacing && (
        <Banner message="This replaces the voided billing, and takes its time on the timeline." />
      )}
      <Card variant="quiet">
        <Facts
          facts={[
            { label: 'Destination', value: trip.destination },
            { label: 'Carrier', value: trip.carrier },
            { label: 'Pallets', value: trip.pallet_count && countText(trip.pallet_count) },
            billed
              ? { label: 'Billed now', value: moneyText(billed.amount_minor, billed.currency) }
              : { label: 'Seal', value: trip.seal_no },
          ]}
        />
      </Card>
      <TextField
        control={control}
        name="document_no"
        label="Document number"
        placeholder="Invoice or waybill"
        required
        autoFocus={atDesk}
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amount_minor')}
      />
      <View style={styles.money}>
        <TextField
          control={control}
          name="amount_minor"
          label="Amount"
          placeholder="0.00"
          required
          inputMode="decimal"
          hint={minor ? `Read as ${moneyText(minor, currency)}` : undefined}
          onSubmitEditing={atDesk ? save : undefined}
          style={styles.amount}
        />
        <ChoiceField
          control={control}
          name="currency"
          label="Currency"
          required
          options={CURRENCY_CHOICES}
          style={styles.currency}
        />
      </View>
      <DateField control={control} name="document_date" label="Document date" required />
      {billing && (
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="The timeline shows it, with the figures before and after."
          required
          autoCorrect
          onSubmitEditing={atDesk ? save : undefined}
        />
      )}
      {!billing && !hasReached(trip.status, 'billed') && (
        <DateTimeField
          control={control}
          name="occurred_at"
          label="Billed at"
          hint="Set it earlier if the unit has already left on a paper waybill."
          timezone={timezone}
        />
      )}
      {conflict && (
        <ConflictDialog
          title="This billing has changed"
          conflict={conflict}
          onSave={save}
          onClose={dismissConflict}
        />
      )}
    </Screen>
  );
};

const useStyles = themedStyles(({ space }) => ({
  money: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  amount: { flexGrow: 4, flexBasis: 150 },
  currency: { flexGrow: 1, minWidth: 124 },
}));
