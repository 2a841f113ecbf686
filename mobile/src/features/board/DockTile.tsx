import {
  DOCK_USE_NAMES,
  STATUS_NAMES,
  type DockState,
  type DockUse,
  type Trip,
} from '@outgate/domain';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import { useYardNavigation } from '../../routes';
import type { Tone } from '../../theme/theme';
import { themedStyles } from '../../theme/themedStyles';
import { TripMarks } from '../common/TripMarks';
import { useWait } from '../common/useWait';
import { WaitClock } from '../common/WaitClock';

const TONES: Record<DockUse, Tone> = {
  free: 'good',
  reserved: 'arrived',
  loading: 'loading',
  loaded: 'loaded',
  occupied: 'cancelled',
};

interface DockTileProps {
  state: DockState;
}

/** One dock, drawn as its bay: empty, or with each unit that holds it. */
export const DockTile = ({ state: { dock, use, trips } }: DockTileProps) => {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={dock.label} style={styles.tile}>
      <View accessible style={styles.head}>
        <Txt
          variant={dock.label.length > 8 ? 'strong' : 'title'}
          numberOfLines={2}
          style={styles.label}
        >
          {dock.label}
        </Txt>
        <Pill label={DOCK_USE_NAMES[use]} tone={TONES[use]} />
        {!dock.active && <Pill label="Deactivated" tone="neutral" />}
      </View>
      {trips.map((trip) => (
        <Unit key={trip.id} trip={trip} use={use} />
      ))}
      {use === 'free' && (
        <View style={[styles.bay, styles.empty]}>
          <Icon name="checkmark-circle-outline" tone="good" size={26} />
        </View>
      )}
    </Card>
  );
};

const Unit = ({ trip, use }: { trip: Trip; use: DockUse }) => {
  const styles = useStyles();
  const navigation = useYardNavigation();
  const wait = useWait(trip);
  return (
    <Tappable
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={[styles.bay, wait.late ? styles.late : styles.taken]}
    >
      <Txt variant="strong">{trip.unit_plate}</Txt>
      <Txt variant="caption" tone="second">
        {trip.code}
        {trip.status !== use && ` · ${STATUS_NAMES[trip.status]}`}
      </Txt>
      <WaitClock wait={wait} />
      <TripMarks trip={trip} />
    </Tappable>
  );
};

const useStyles = themedStyles(({ colors, radius, space, tones }) => ({
  tile: { flexGrow: 1, gap: space.xs, padding: space.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.xs,
    paddingLeft: space.sm,
  },
  label: { maxWidth: '100%' },
  bay: {
    flexGrow: 1,
    gap: 3,
    minHeight: 79,
    padding: space.sm,
    paddingRight: 0,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 0,
    borderColor: tones.good.wash,
    backgroundColor: tones.good.wash,
  },
  taken: { borderColor: colors.panel, backgroundColor: colors.panel },
  late: { borderColor: colors.lateEdge, backgroundColor: tones.late.wash },
}));
