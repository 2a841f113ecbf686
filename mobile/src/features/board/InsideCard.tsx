import { STATUS_NAMES, dockText, needsStillHereCheck, type UnitInside } from '@outgate/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Txt } from '../../components/Txt';
import { useNow } from '../../data/cache/useNow';
import { themedStyles } from '../../theme/themedStyles';
import { TripMarks } from '../common/TripMarks';
import { useMomentText } from '../common/useMomentText';
import { useOpenTrip } from '../common/useOpenTrip';
import { QueueMark } from './QueueMark';

interface InsideCardProps {
  unit: UnitInside;
}

/** One entry of the roll of who is inside: the unit, its driver and its place. */
export const InsideCard = memo(({ unit }: InsideCardProps) => {
  const styles = useStyles();
  const { id, trip, unit_plate, driver_name, dock_label, since } = unit;
  const open = useOpenTrip(trip ? { tripId: id } : { eventId: id });
  const momentText = useMomentText();
  const inDoubt = useNow((now) => needsStillHereCheck(unit, now));

  return (
    <Card onPress={open} style={styles.card}>
      <View style={styles.facts}>
        <View style={styles.ends}>
          <Txt variant="strong">{unit_plate}</Txt>
          <Txt
            variant={dock_label ? 'strong' : 'small'}
            tone={dock_label ? 'main' : 'second'}
            style={styles.fitted}
          >
            {dock_label ? dockText(dock_label) : 'In the yard'}
          </Txt>
        </View>
        <Txt tone={driver_name ? 'main' : 'faint'}>{driver_name ?? 'Driver not recorded'}</Txt>
        <View style={styles.ends}>
          <Txt variant="small" tone="second" style={styles.fitted}>
            <Txt variant="smallBold" tone={trip?.status ?? 'accent'}>
              {trip ? STATUS_NAMES[trip.status] : 'Visitor'}
            </Txt>
            {trip && ` · ${trip.code}`}
          </Txt>
          <Txt variant="small" tone="second" tabular>
            Since {momentText(since)}
          </Txt>
        </View>
      </View>
      {inDoubt && <Pill label="Still here?" tone="note" icon="help-circle" style={styles.mark} />}
      {trip ? <TripMarks trip={trip} /> : <QueueMark eventId={id} />}
    </Card>
  );
});

InsideCard.displayName = 'InsideCard';

const useStyles = themedStyles(({ space }) => ({
  card: { flexGrow: 1, gap: space.sm, paddingVertical: space.md },
  facts: { gap: 2 },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  fitted: { maxWidth: '100%' },
  mark: { alignSelf: 'flex-start' },
}));
