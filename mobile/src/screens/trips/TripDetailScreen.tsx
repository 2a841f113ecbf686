import type { Trip } from '@outgate/domain';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { BillingFacts } from '../../features/billing/BillingFacts';
import { GateCode } from '../../features/trips/detail/GateCode';
import { StageTimes } from '../../features/trips/detail/StageTimes';
import { Stepper } from '../../features/trips/detail/Stepper';
import { TripActions } from '../../features/trips/detail/TripActions';
import { TripFacts } from '../../features/trips/detail/TripFacts';
import { TripHeading } from '../../features/trips/detail/TripHeading';
import { useNextMoves } from '../../features/trips/detail/useNextMoves';
import { Timeline } from '../../features/trips/timeline/Timeline';
import { TripUnread } from '../../features/trips/TripUnread';
import { useTripRecord } from '../../features/yard/useTripRecord';
import { useRefresh } from '../../hooks/useRefresh';
import { useWideScreen } from '../../hooks/useWideScreen';
import type { ScreenProps } from '../../navigation/routes';
import { themedStyles } from '../../theme/themedStyles';

/** One trip: where it stands, what can be done to it, its facts and its timeline. */
export const TripDetailScreen = ({ route }: ScreenProps<'TripDetail'>) => {
  const { trip, ...read } = useTripRecord(route.params.tripId);
  return trip ? <TripPage trip={trip} {...read} /> : <TripUnread title="Trip" {...read} />;
};

const TripPage = ({ trip, ...read }: ReturnType<typeof useTripRecord> & { trip: Trip }) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const refresh = useRefresh(read.refetch);
  const [nextMove] = useNextMoves(trip);
  const nextStep = nextMove && <Button {...nextMove} />;

  return (
    <Screen
      title="Trip"
      subtitle={`${trip.code} · ${trip.unit_plate}`}
      wide={wide}
      refreshControl={refresh.pull}
      footer={!wide && nextStep}
    >
      <View style={[styles.stack, wide && styles.abreast]}>
        <View style={[styles.stack, wide && styles.half]}>
          <TripHeading trip={trip} />
          <Stepper trip={trip} />
          {wide && nextStep}
          <TripActions trip={trip} />
          <TripFacts trip={trip} />
          {read.record && <BillingFacts record={read.record} />}
        </View>
        <View style={[styles.stack, wide && styles.half]}>
          <Timeline tripId={trip.id} {...read} />
          <StageTimes trip={trip} />
          <GateCode trip={trip} />
        </View>
      </View>
    </Screen>
  );
};

const useStyles = themedStyles(({ size, space }) => ({
  stack: { gap: space.md },
  abreast: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: space.xxl,
    width: '100%',
    maxWidth: 2 * size.column,
  },
  half: { flex: 1 },
}));
