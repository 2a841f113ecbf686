import { isOpen, type Trip } from '@outgate/domain';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { toast } from '../../components/toasts';
import { useTripRecord } from '../../data/cache/useTripRecord';
import { useYard } from '../../data/cache/useYard';
import { themedStyles } from '../../theme/themedStyles';
import { usePrint } from './usePrint';

interface TripPdfButtonsProps {
  trip: Pick<Trip, 'id' | 'status'>;
}

const onError = ({ message }: Error) => toast.bad('The PDF could not be made', message);

/** A trip's PDFs: the pass for its driver while it is open, and the record that settles a claim. */
export const TripPdfButtons = ({ trip }: TripPdfButtonsProps) => {
  const styles = useStyles();
  const { api } = useYard();
  const pass = usePrint(api.gatePass);
  const record = usePrint(api.tripRecordPdf);
  const forCarrier = usePrint((tripId: string) => api.tripRecordPdf(tripId, { billing: false }));
  // A voided billing counts, since the whole record prints that too.
  const wasBilled = useTripRecord(trip.id).record.data?.events.some(({ billing }) => billing);
  const look = { variant: 'outline', size: 'small', style: styles.button } as const;

  return (
    <View style={styles.row}>
      {isOpen(trip.status) && (
        <Button
          {...look}
          label="Gate pass"
          icon="print-outline"
          busy={pass.isPending}
          onPress={() => pass.mutate(trip.id, { onError })}
        />
      )}
      <Button
        {...look}
        label="Trip record"
        icon="document-text-outline"
        busy={record.isPending}
        onPress={() => record.mutate(trip.id, { onError })}
      />
      {wasBilled && (
        <Button
          {...look}
          label="Carrier’s copy"
          icon="eye-off-outline"
          busy={forCarrier.isPending}
          onPress={() => forCarrier.mutate(trip.id, { onError })}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: space.sm },
  button: { flexGrow: 1 },
}));
