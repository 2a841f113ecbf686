import { countText, type CarrierFigures, type Report } from '@outgate/domain';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import { useCrampedScreen, useWideScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import { ChartCard, NothingToChart } from './ChartCard';
import { VISIT_MEASURES, measureText, type Measure } from './visitMeasures';

const ROWS_AT_FIRST = 8;

type Column = Measure<Exclude<keyof CarrierFigures, 'carrier'>>;

const TURNED_AWAY: Column = {
  key: 'turned_away',
  heading: 'Turned away',
  width: '39.9%',
  text: countText,
};

const spoken = (row: CarrierFigures, columns: Column[]) =>
  `${row.carrier}: ${columns.map((measure) => `${measure.heading} ${measureText(measure, row)}`).join(', ')}`;

interface CarrierTableProps {
  carriers: Report['carriers'];
  /** Left out once the report is of one carrier. */
  onReview?: (carrier: string) => void;
}

/** Each carrier's waits, sortable by any column. On a phone each name takes a line of its own. */
export const CarrierTable = ({ carriers: { total, items }, onReview }: CarrierTableProps) => {
  const styles = useStyles();
  const wide = useWideScreen();
  // Under large text the four figures go two to a line.
  const half = useCrampedScreen() && styles.half;
  const anyTurnedAway = items.some((row) => row.turned_away > 0);
  const measures: Column[] = anyTurnedAway ? [...VISIT_MEASURES, TURNED_AWAY] : VISIT_MEASURES;
  // A phone has no room for a fifth column, so it notes units turned away under their carrier.
  const columns = wide ? measures : VISIT_MEASURES;
  const name = wide ? styles.nameBeside : styles.nameAbove;
  const [sortedBy, sortBy] = useState<Column['key']>('trips');
  const [whole, setWhole] = useState(false);
  const rows = [...items].sort((a, b) => (b[sortedBy] ?? -1) - (a[sortedBy] ?? -1));

  if (rows.length === 0) {
    return (
      <ChartCard title="Carriers" columns={2}>
        <NothingToChart icon="exit-outline" message="None of these trips has departed" />
      </ChartCard>
    );
  }

  const notes = [
    'Departed trips. On time is by planned loading. On site is an average; detention is a total.',
    anyTurnedAway && 'Turned away counts every trip.',
    onReview && 'Choose a carrier to review it.',
  ];

  return (
    <ChartCard title="Carriers" note={notes.filter(Boolean).join(' ')} columns={2}>
      <View role="table" aria-label="Figures by carrier" style={styles.table}>
        <View role="row" style={[styles.line, !wide && styles.twoLines]}>
          <View role="columnheader" aria-label="Carrier" style={name}>
            {wide && (
              <Txt variant="captionStrong" tone="second">
                Carrier
              </Txt>
            )}
          </View>
          {columns.map(({ key, heading, width }) => (
            <View key={key} role="columnheader" style={[styles.cell, { width }, half]}>
              <Tappable
                aria-label={`${heading}: ${key === sortedBy ? 'highest first' : 'sort by this'}`}
                onPress={() => sortBy(key)}
                style={styles.heading}
              >
                {key === sortedBy && <Icon name="arrow-down" tone="accent" size={12} />}
                <Txt
                  variant="captionStrong"
                  tone={key === sortedBy ? 'accent' : 'second'}
                  style={[styles.cell, styles.figure]}
                >
                  {heading}
                </Txt>
              </Tappable>
            </View>
          ))}
        </View>
        {(whole ? rows : rows.slice(0, ROWS_AT_FIRST)).map((row) => (
          <Row
            key={row.carrier}
            onPress={onReview && (() => onReview(row.carrier))}
            aria-label={spoken(row, measures)}
            style={[styles.line, styles.row, !wide && styles.twoLines]}
          >
            <Txt
              role="rowheader"
              variant="smallBold"
              tone={onReview ? 'accent' : 'main'}
              style={name}
            >
              {row.carrier}
              {!wide && row.turned_away > 0 && (
                <Txt
                  variant="small"
                  tone="bad"
                >{`\n${countText(row.turned_away)} turned away`}</Txt>
              )}
            </Txt>
            {columns.map((measure) => (
              <Txt
                key={measure.key}
                role="cell"
                variant="small"
                tone={measure.key === sortedBy ? 'main' : 'second'}
                tabular
                style={[styles.cell, styles.figure, { width: measure.width }, half]}
              >
                {measureText(measure, row)}
              </Txt>
            ))}
          </Row>
        ))}
      </View>
      {total > items.length && (
        <Txt variant="small" tone="second">
          These are the {items.length} busiest of {countText(total)}. The CSV has them all.
        </Txt>
      )}
      {items.length > ROWS_AT_FIRST && (
        <Button
          variant="bare"
          size="small"
          label={whole ? 'Show fewer' : `Show ${items.length - ROWS_AT_FIRST} more`}
          onPress={() => setWhole(!whole)}
          style={styles.table}
        />
      )}
    </ChartCard>
  );
};

interface RowProps extends Pick<ViewProps, 'aria-label' | 'style' | 'children'> {
  onPress?: () => void;
}

const Row = ({ onPress, ...row }: RowProps) =>
  onPress ? (
    <Tappable role="row" onPress={onPress} {...row} />
  ) : (
    <View accessible role="row" {...row} />
  );

const useStyles = themedStyles(({ colors, size, space }) => ({
  table: { marginVertical: -space.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  twoLines: { flexWrap: 'wrap', rowGap: space.xs },
  row: {
    minHeight: size.touch,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: size.touch,
  },
  nameBeside: { flexShrink: 1, width: '70%' },
  nameAbove: { width: '100%' },
  cell: { flexShrink: 1 },
  half: { width: '49.9%' },
  figure: { paddingLeft: space.xs, textAlign: 'right' },
}));
