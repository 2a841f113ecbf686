import { dayAndClockText, isOpen, unitOf, type TripMatch } from '@outgate/domain';
import { memo } from 'react';
import { View, type ViewProps } from 'react-native';
import { StatusPill } from '../../../components/StatusPill';
import { Tappable } from '../../../components/Tappable';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';
import { useProjectedTrip } from '../../../data/queue/useQueue';
import { useYardNavigation } from '../../../routes';
import { themedStyles } from '../../../theme/themedStyles';
import { TripMarks } from '../../common/TripMarks';
import { useWait } from '../../common/useWait';
import { WaitClock } from '../../common/WaitClock';
import { MatchedFields } from './MatchedFields';

/** Each column's heading and its share of the width. */
const COLUMNS = {
  Trip: { flex: 12, minWidth: 88 },
  Status: { flex: 13, minWidth: 100 },
  'In status': { flex: 14, minWidth: 120 },
  Unit: { flex: 11, minWidth: 84 },
  'Carrier and driver': { flex: 19 },
  Destination: { flex: 19, minWidth: 84 },
  Dock: { flex: 7, minWidth: 40 },
  'Planned loading': { flex: 14, minWidth: 80 },
};

/** The headings of the wide list, which stay above it as it scrolls. */
export const TripTableHead = () => (
  <View aria-hidden style={useStyles().head}>
    {Object.entries(COLUMNS).map(([heading, width]) => (
      <Txt key={heading} variant="label" tone="second" style={width}>
        {heading}
      </Txt>
    ))}
  </View>
);

interface TripTableRowProps {
  trip: TripMatch;
}

/** A trip as one line of the wide list. The whole line opens it. */
export const TripTableRow = memo(({ trip: stored }: TripTableRowProps) => {
  const styles = useStyles();
  const trip = useProjectedTrip(stored);
  const navigation = useYardNavigation();
  const { timezone } = useYard().center;
  const wait = useWait(trip);
  const unit = unitOf(trip);

  return (
    <Tappable
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={[styles.row, wait.late && styles.late]}
    >
      <View style={COLUMNS.Trip}>
        <Txt variant="strong">{trip.code}</Txt>
        <MatchedFields trip={stored} />
      </View>
      <Cell under="Status" style={styles.pills}>
        <StatusPill status={trip.status} />
      </Cell>
      <Cell under="In status" blank={!isOpen(trip.status)} style={styles.pills}>
        {isOpen(trip.status) && <WaitClock wait={wait} />}
        <TripMarks trip={stored} />
      </Cell>
      <Cell under="Unit">
        <Txt variant="smallBold">{unit.unit_plate}</Txt>
        <CellSubtitle text={unit.trailer_no} />
      </Cell>
      <Cell under="Carrier and driver">
        <Txt variant="small" numberOfLines={1}>
          {trip.carrier}
        </Txt>
        <CellSubtitle text={unit.driver_name} />
      </Cell>
      <Cell under="Destination">
        <Txt variant="small" numberOfLines={2}>
          {trip.destination}
        </Txt>
      </Cell>
      <Cell under="Dock" blank={!trip.dock_label}>
        <Txt variant="smallBold" numberOfLines={1}>
          {trip.dock_label}
        </Txt>
      </Cell>
      <Cell under="Planned loading">
        <Txt variant="small" tone="second">
          {dayAndClockText(trip.planned_load_at, timezone)}
        </Txt>
      </Cell>
    </Tappable>
  );
});

TripTableRow.displayName = 'TripTableRow';

interface CellProps extends Pick<ViewProps, 'style' | 'children'> {
  under: keyof typeof COLUMNS;
  blank?: boolean;
}

/** A screen reader reads a row as one button, so each cell includes its heading as hidden text. */
const Cell = ({ under, blank, style, children }: CellProps) => (
  <View style={[COLUMNS[under], style]}>
    <Txt style={useStyles().unseen}>{!blank && `${under}: `}</Txt>
    {children}
  </View>
);

const CellSubtitle = ({ text }: { text: string | null }) =>
  text !== null && (
    <Txt variant="caption" tone="second" numberOfLines={1}>
      {text}
    </Txt>
  );

const useStyles = themedStyles(({ colors, radius, space, tones }) => {
  const line = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  } as const;
  return {
    head: {
      ...line,
      marginHorizontal: space.lg,
      borderRadius: radius.md,
      backgroundColor: colors.panel,
    },
    row: { ...line, minHeight: 56, backgroundColor: colors.canvas, outlineOffset: -2 },
    late: { backgroundColor: tones.late.wash },
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
    pills: { alignItems: 'flex-start', gap: space.xs },
  };
});
