import { isOpen, plateOf, type Trip, type TripRecord } from '@outgate/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useRefresh } from '../../components/useRefresh';
import { useTripRecord } from '../../data/cache/useTripRecord';
import { useProjectedTrip } from '../../data/queue/useQueue';
import { BillingFacts } from '../../features/billing/BillingFacts';
import { UnbilledBanner } from '../../features/billing/UnbilledBanner';
import { CallDriver } from '../../features/common/CallDriver';
import { TripFallback } from '../../features/common/TripFallback';
import { useNextMoves } from '../../features/common/useNextMoves';
import { StillHereBanner } from '../../features/events/StillHereBanner';
import { Timeline } from '../../features/timeline/Timeline';
import { GateCode } from '../../features/trips/detail/GateCode';
import { StageTimes } from '../../features/trips/detail/StageTimes';
import { Stepper } from '../../features/trips/detail/Stepper';
import { TripActions } from '../../features/trips/detail/TripActions';
import { TripFacts } from '../../features/trips/detail/TripFacts';
import { TripHeading } from '../../features/trips/detail/TripHeading';
import { useWideScreen } from '../../hooks/useWideScreen';
import type { ScreenProps } from '../../routes';
import { themedStyles } from '../../theme/themedStyles';

/** One trip: where it stands, what can be done to it, its facts and its timeline. */
export const TripDetailScreen = ({ route }: ScreenProps<'TripDetail'>) => {
  const { trip, record, ...read } = useTripRecord(route.params.tripId);
  return trip ? <TripPage trip={trip} record={record} /> : <TripFallback title="Trip" {...read} />;
};

const TripPage = ({ trip, record }: { trip: Trip; record: UseQueryResult<TripRecord> }) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const refresh = useRefresh(record.refetch);
  const projected = useProjectedTrip(trip);
  const { likely } = useNextMoves(trip);
  const nextStep = likely && <Button {...likely} />;

  return (
    <Screen
      title="Trip"
      subtitle={`${trip.code} · ${plateOf(projected)}`}
      actions={(isOpen(trip.status) || trip.inside) && <CallDriver trip={trip} />}
      wide={wide}
      refreshControl={refresh.pull}
      footer={!wide && nextStep}
    >
      <View style={[styles.stack, wide && styles.abreast]}>
        <View style={[styles.stack, wide && styles.half]}>
          <TripHeading trip={trip} />
          <UnbilledBanner trip={trip} />
          {trip.status === 'cancelled' && <StillHereBanner unitId={trip.id} />}
          <Stepper trip={projected} />
          {wide && nextStep}
          <TripActions trip={trip} />
          <TripFacts trip={trip} />
          {record.data && <BillingFacts record={record.data} />}
        </View>
        <View style={[styles.stack, wide && styles.half]}>
          <Timeline trip={trip} read={record} />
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
