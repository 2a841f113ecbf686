import {
  DOCK_USE_NAMES,
  STATUS_NAMES,
  plateOf,
  waitText,
  type Dock,
  type DockState,
  type DockUse,
  type Trip,
} from '@outgate/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import type { Tone } from '../../theme/theme';
import { themedStyles } from '../../theme/themedStyles';
import { IconLine } from '../common/IconLine';
import { TripMarks } from '../common/TripMarks';
import { useOpenTrip } from '../common/useOpenTrip';
import { useWait } from '../common/useWait';

const TONES: Record<DockUse, Tone> = {
  free: 'good',
  reserved: 'arrived',
  loading: 'loading',
  loaded: 'loaded',
  occupied: 'cancelled',
};

/** More than that at one dock are a slip in the records, and would push the other docks out of view. */
const MOST_UNITS = 3;

interface DockTileProps extends DockState {
  /** How many tiles share a row. */
  columns: number;
  /** Given to those who may send a unit to a free dock. */
  onDispatch?: (dock: Dock) => void;
}

const isSameTile = (a: DockTileProps, b: DockTileProps) =>
  a.dock === b.dock &&
  a.columns === b.columns &&
  a.onDispatch === b.onDispatch &&
  shallow(a.trips, b.trips);

/** One dock, drawn as its bay: empty, or with each unit that holds it. */
export const DockTile = memo(({ dock, use, trips, columns, onDispatch }: DockTileProps) => {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={dock.label}
      style={[styles.tile, { width: `${Math.floor(1000 / columns) / 10}%` }]}
    >
      <View accessible style={styles.head}>
        <Txt variant="strong" numberOfLines={2} style={styles.label}>
          {dock.label}
        </Txt>
        <Txt variant="captionStrong" tone={TONES[use]}>
          {DOCK_USE_NAMES[use]}
        </Txt>
        {!dock.active && (
          <Txt variant="caption" tone="second">
            Deactivated
          </Txt>
        )}
      </View>
      {trips.slice(0, MOST_UNITS).map((trip) => (
        <Unit key={trip.id} trip={trip} use={use} />
      ))}
      {trips.length > MOST_UNITS && (
        <Txt variant="caption" tone="second" center>
          {trips.length - MOST_UNITS} more on Board
        </Txt>
      )}
      {use === 'free' &&
        (onDispatch ? (
          <Tappable
            aria-label={`Send a unit to ${dock.label}`}
            onPress={() => onDispatch(dock)}
            style={[styles.bay, styles.empty]}
          >
            <Icon name="add-circle-outline" tone="good" size={22} />
            <Txt variant="captionStrong" tone="good">
              Send a unit
            </Txt>
          </Tappable>
        ) : (
          <View style={[styles.bay, styles.empty]}>
            <Icon name="checkmark-circle-outline" tone="good" size={26} />
          </View>
        ))}
    </View>
  );
}, isSameTile);

DockTile.displayName = 'DockTile';

const Unit = ({ trip, use }: { trip: Trip; use: DockUse }) => {
  const styles = useStyles();
  const open = useOpenTrip({ tripId: trip.id });
  const { late, minutes } = useWait(trip);
  const flags = trip.flags.map(({ title }) => title).join(', ');
  const look = [styles.bay, late ? styles.late : styles.taken, !!flags && styles.flagged];
  const facts = (
    <>
      <Txt variant="smallStrong">{plateOf(trip)}</Txt>
      <Txt variant="caption" tone="second">
        {trip.code}
        {use !== 'reserved' && trip.status !== use && ` · ${STATUS_NAMES[trip.status]}`}
      </Txt>
      <Txt variant={late ? 'captionStrong' : 'caption'} tone={late ? 'late' : 'second'} tabular>
        {late && 'Late · '}
        {waitText(minutes)}
      </Txt>
      {!!flags && <IconLine icon="flag" tone="bad" variant="tiny" lines={2} text={flags} />}
      <TripMarks trip={trip} withoutFlags />
    </>
  );
  return open ? (
    <Tappable onPress={open} style={look}>
      {facts}
    </Tappable>
  ) : (
    <View style={look}>{facts}</View>
  );
};

const useStyles = themedStyles(({ colors, radius, space, tones }) => ({
  tile: { paddingHorizontal: space.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingHorizontal: space.sm,
  },
  label: { maxWidth: '100%' },
  bay: {
    flexGrow: 1,
    minHeight: 60,
    paddingVertical: space.xs,
    paddingLeft: space.sm - 1,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 0,
    borderStyle: 'dashed',
    borderColor: tones.good.ink,
    backgroundColor: tones.good.wash,
  },
  taken: { borderColor: colors.hairline, backgroundColor: colors.panel },
  late: { borderColor: colors.lateEdge, backgroundColor: tones.late.wash },
  flagged: { borderColor: tones.bad.ink },
}));
