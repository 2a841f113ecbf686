import { planFacts, type ImportRow } from '@outgate/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Pill } from '../../components/Pill';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useTextScale } from '../../hooks/useTextScale';
import { themedStyles } from '../../theme/themedStyles';
import { kindOf, ROW_KINDS, type TripRow } from './outcomes';
import { RowChoices } from './RowChoices';
import type { AnswerControls } from './useTripImport';

interface ReadRowsProps {
  rows: ImportRow[];
  /** Left out once the list is imported, when nothing is left to decide. */
  answering?: AnswerControls;
  /** What scrolls with the rows, above them. */
  children: ReactElement;
}

/** A list's rows as they were read: each one's trip, or why it is none. */
export const ReadRows = ({ rows, answering, children }: ReadRowsProps) => (
  <CardList
    data={rows}
    keyExtractor={({ line }) => String(line)}
    renderItem={({ item }) => <ReadRow row={item} answering={answering} />}
    ListHeaderComponent={children}
  />
);

const ReadRow = ({ row, answering }: { row: ImportRow; answering: AnswerControls | undefined }) => {
  const styles = useStyles();
  const flexBasis = 88 * useTextScale();
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View style={[styles.phrases, styles.title, { flexBasis }]}>
          <Txt variant="label" tone="faint" tabular>
            Line {row.line}
          </Txt>
          {row.outcome !== 'invalid' && (
            <Txt variant="strong" tone={row.trip.code ? 'main' : 'faint'}>
              {row.trip.code ?? 'Automatic code'}
            </Txt>
          )}
        </View>
        <Pill {...ROW_KINDS[kindOf(row, answering?.answers)]} />
      </View>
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
        <>
          <TripLines trip={row.trip} />
          {answering && <RowChoices row={row} {...answering} />}
        </>
      )}
    </Card>
  );
};

const TripLines = ({ trip }: Pick<TripRow, 'trip'>) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const { planned_load_at, destination, carrier, unit_plate, driver_name, notes, ...others } =
    planFacts(trip, timezone);
  const labelled = Object.values(others).map(({ label, value }) => value && `${label} ${value}`);
  const unit = [unit_plate.value, ...labelled, driver_name.value];
  return (
    <>
      <View style={styles.phrases}>
        <Txt variant="smallBold" tabular>
          {planned_load_at.value}
        </Txt>
        <Txt variant="small">
          {destination.value} · {carrier.value}
        </Txt>
        <Txt variant="small" tone="second">
          {unit.filter(Boolean).join(' · ')}
        </Txt>
      </View>
      {notes.value ? (
        <Txt variant="small" tone="faint" numberOfLines={2}>
          {notes.value}
        </Txt>
      ) : null}
    </>
  );
};

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.xs, paddingVertical: space.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1 },
  // Side by side at a desk, and one to a line on a phone.
  phrases: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
    rowGap: 2,
  },
}));
