import { missingColumnProblem, type ImportReading, type ImportRow } from '@outgate/domain';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ChipRow } from '../../components/ChipRow';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useWideScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import { ROW_KINDS, rowsByKind, type RowKind } from './outcomes';
import { PlanOverview } from './PlanOverview';
import { ReadingChoices } from './ReadingChoices';
import { ReadRows } from './ReadRows';
import { StoredTripChoices } from './StoredTripChoices';
import type { AnswerControls } from './useTripImport';

interface ListPreviewProps extends AnswerControls {
  reading: ImportReading;
  busy: boolean;
}

const NO_DAY =
  'The list gives times but no dates. Choose its loading day, or its first if it names weekdays.';

const asksQuestion = (row: ImportRow) =>
  Number(row.outcome !== 'invalid' && Boolean(row.resembles));

/** What a list will do and how each of its rows was read, with every choice that is the person's. */
export const ListPreview = ({ reading, busy, ...answering }: ListPreviewProps) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const { answers } = answering;
  const { columns, skipped_lines, undated } = reading;
  const [wanted, setWanted] = useState<RowKind | null>(null);
  const rows = [...reading.rows].sort(
    (a, b) => asksQuestion(b) - asksQuestion(a) || a.line - b.line,
  );

  const missing = missingColumnProblem(columns);
  // Until it is answered every row would give this same reason, so the rows wait.
  const question = missing
    ? `${missing}. Choose the column that holds it, or add one to the list.`
    : undated && !answers.day && NO_DAY;
  const filters = rowsByKind(rows, answers)
    .filter((group) => group.rows.length > 0)
    .map((group) => ({ value: group.kind, label: ROW_KINDS[group.kind].label, rows: group.rows }));
  const filter = filters.find(({ value }) => value === wanted);

  const choices = <ReadingChoices reading={reading} busy={busy} {...answering} />;

  return (
    <View style={[styles.fill, wide && styles.panes]}>
      {wide && (
        <ScrollView
          style={styles.sidePane}
          contentContainerStyle={[styles.parts, styles.sideContent]}
        >
          {choices}
        </ScrollView>
      )}
      <View style={styles.fill}>
        <ReadRows rows={question ? [] : (filter?.rows ?? rows)} answering={answering}>
          <View style={styles.parts}>
            {question ? (
              <Banner tone={missing ? 'bad' : 'note'} message={question} />
            ) : (
              <>
                <PlanOverview rows={reading.rows} answers={answers} />
                <StoredTripChoices rows={rows} {...answering} />
              </>
            )}
            {!wide && choices}
            {!question && (
              <Section title="Rows">
                {filters.length > 1 && (
                  <ChipRow
                    label="Rows to show"
                    options={[{ value: null, label: 'All' }, ...filters]}
                    value={filter?.value ?? null}
                    onChange={setWanted}
                  />
                )}
                {skipped_lines.length > 0 && (
                  <Txt variant="small" tone="second">
                    Titles and totals left out: {skipped_lines.length === 1 ? 'line' : 'lines'}{' '}
                    {skipped_lines.join(', ')}
                  </Txt>
                )}
              </Section>
            )}
          </View>
        </ReadRows>
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  sidePane: { flexGrow: 0, width: 380 },
  sideContent: { padding: space.lg, paddingTop: space.xs },
  parts: { gap: space.xl },
}));
