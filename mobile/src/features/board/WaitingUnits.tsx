import { momentText, plateOf, type Trip } from '@outgate/domain';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { themedStyles } from '../../theme/themedStyles';
import { CallDriver } from '../common/CallDriver';
import { TripMarks } from '../common/TripMarks';
import { useOpenTrip } from '../common/useOpenTrip';
import { useWait } from '../common/useWait';
import { WaitClock } from '../common/WaitClock';
import { Whereabouts } from '../common/Whereabouts';

interface WaitingUnitsProps {
  trips: Trip[];
  /** How many show before "Show all". */
  first: number;
  /** Makes a tap choose the unit, where otherwise it opens the trip. */
  onChoose?: (trip: Trip) => void;
}

const plannedOrder = (a: Trip, b: Trip) =>
  a.planned_load_at + a.status_since < b.planned_load_at + b.status_since ? -1 : 1;

/** Units that have yet to be loaded, the earliest planned first. */
export const WaitingUnits = ({ trips, first, onChoose }: WaitingUnitsProps) => {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const shown = [...trips].sort(plannedOrder).slice(0, showsAll ? undefined : first);
  return (
    <View style={styles.list}>
      {shown.map((trip) => (
        <WaitingUnit key={trip.id} trip={trip} onChoose={onChoose} />
      ))}
      {shown.length < trips.length && (
        <Button
          label={`Show all ${trips.length}`}
          variant="bare"
          size="small"
          onPress={() => setShowsAll(true)}
        />
      )}
      {trips.length === 0 && (
        <Txt variant="small" tone="second">
          No unit is waiting. One shows here once its arrival is registered.
        </Txt>
      )}
    </View>
  );
};

interface WaitingUnitProps extends Pick<WaitingUnitsProps, 'onChoose'> {
  trip: Trip;
}

const WaitingUnit = memo(({ trip, onChoose }: WaitingUnitProps) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const open = useOpenTrip({ tripId: trip.id });
  const wait = useWait(trip);
  const planned = useNow((now) => momentText(trip.planned_load_at, timezone, now));
  return (
    <View>
      <Card
        variant={wait.late ? 'late' : 'plain'}
        onPress={onChoose ? () => onChoose(trip) : open}
        guardedAction={onChoose && trip.id}
        style={styles.card}
      >
        <Txt variant="small" tone="second" style={styles.besideCall}>
          <Txt variant="strong">{plateOf(trip)}</Txt> · {trip.code}
        </Txt>
        <Txt variant="small" tone="second" numberOfLines={1} style={styles.besideCall}>
          {trip.destination} · {trip.carrier}
        </Txt>
        <TripMarks trip={trip} />
        <View style={styles.ends}>
          <Txt variant="smallBold">Planned {planned}</Txt>
          {trip.inside ? <WaitClock wait={wait} /> : <Whereabouts trip={trip} />}
        </View>
      </Card>
      {/* Over the card and not in it, since a button cannot hold another. */}
      <View style={styles.call}>
        <CallDriver trip={trip} />
      </View>
    </View>
  );
});

WaitingUnit.displayName = 'WaitingUnit';

const useStyles = themedStyles(({ size, space }) => ({
  list: { gap: space.sm },
  card: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
  besideCall: { marginRight: size.touch - space.md },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  call: { position: 'absolute', top: 2, right: 2 },
}));
