import { dayAndClockText, FIELD_NAMES, fieldValueText, type ImportRow } from '@outgate/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Txt } from '../../components/Txt';
import { useWideScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import { useYard } from '../yard/useYard';
import { OUTCOME_LOOKS } from './outcomes';

interface ReadRowProps {
  row: ImportRow;
}

const joined = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

/** One row of a list as it was read: its trip, or why it is none. At a desk, rows line up as a table. */
export const ReadRow = memo(function ReadRow({ row }: ReadRowProps) {
  const styles = useStyles();
  const wide = useWideScreen();
  return (
    <Card style={[styles.card, wide && styles.across]}>
      <View style={[styles.head, wide && styles.wideHead]}>
        <Txt variant="label" tone="faint" tabular>
          Line {row.line}
        </Txt>
        <Pill {...OUTCOME_LOOKS[row.outcome]} />
      </View>
      <View style={[styles.lines, wide && styles.cell]}>
        {row.outcome === 'invalid' ? (
          <>
            <Txt variant="smallBold" tone="bad">
              {row.problem}
            </Txt>
            <Txt variant="small" tone="second">
              {row.excerpt}
            </Txt>
          </>
        ) : (
          <TripLines row={row} wide={wide} />
        )}
      </View>
    </Card>
  );
});

interface TripLinesProps {
  row: Exclude<ImportRow, { outcome: 'invalid' }>;
  wide: boolean;
}

const TripLines = ({ row, wide }: TripLinesProps) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const { trip } = row;
  return (
    <>
      <View style={wide ? styles.across : styles.lines}>
        <View style={[styles.head, wide && styles.codeAndTime]}>
          <Txt variant="strong" tone={trip.code ? 'main' : 'faint'}>
            {trip.code ?? 'Automatic code'}
          </Txt>
          <Txt variant="smallBold" tabular>
            {dayAndClockText(trip.planned_load_at, timezone)}
          </Txt>
        </View>
        <Txt variant="small" style={wide && styles.cell}>
          {joined(trip.destination, trip.carrier)}
        </Txt>
        <Txt variant="small" tone="second" style={wide && styles.cell}>
          {joined(
            trip.unit_plate,
            trip.trailer_no && `Trailer ${trip.trailer_no}`,
            trip.driver_name,
          )}
        </Txt>
      </View>
      {trip.notes ? (
        <Txt variant="small" tone="faint" numberOfLines={2}>
          {trip.notes}
        </Txt>
      ) : null}
      {row.outcome === 'exists' &&
        row.differences.map(({ field, from, to }) => (
          <Txt key={field} variant="smallBold" tone="note" numberOfLines={4}>
            {FIELD_NAMES[field]}: the trip keeps {fieldValueText(field, from, timezone)}; the list
            says {fieldValueText(field, to, timezone)}
          </Txt>
        ))}
    </>
  );
};

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.sm, paddingVertical: space.md },
  across: { flexDirection: 'row', alignItems: 'baseline', gap: space.xxl },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  wideHead: { width: 190, alignSelf: 'flex-start' },
  codeAndTime: { width: 270 },
  lines: { gap: 2 },
  cell: { flex: 1 },
}));
