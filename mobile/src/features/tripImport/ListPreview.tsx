import {
  missingColumnProblem,
  type ImportAnswers,
  type ImportOutcome,
  type ImportReading,
} from '@outgate/domain';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ChipRow } from '../../components/ChipRow';
import { DateInput } from '../../components/form/DateInput';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useWideScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import { ColumnCards } from './ColumnCards';
import { dateOrderChoices } from './DateOrderQuestion';
import { OutcomeCounts } from './OutcomeCounts';
import { OUTCOME_LOOKS, OUTCOMES, rowsWith } from './outcomes';
import { ReadRows } from './ReadRows';

interface ListPreviewProps {
  reading: ImportReading;
  answers: ImportAnswers;
  busy: boolean;
  onAnswer: (answer: ImportAnswers) => void;
}

const NO_DAY = 'The list gives times but no dates. Choose its loading day.';

/** How a list's columns, dates and rows were read, with the means to put each right. */
export const ListPreview = ({ reading, answers, busy, onAnswer }: ListPreviewProps) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const { columns, rows, skipped_lines, date_doubt, undated } = reading;
  const [day, setDay] = useState(answers.day ?? null);
  const [wanted, setWanted] = useState<ImportOutcome | null>(null);

  const missing = missingColumnProblem(columns);
  // Until it is answered every row would give this same reason, so the rows wait.
  const question = missing
    ? `${missing}. Choose the column that holds it, or add one to the list.`
    : undated && !answers.day && NO_DAY;
  const filters = OUTCOMES.map((value) => ({
    value,
    label: OUTCOME_LOOKS[value].label,
    rows: rowsWith(value, rows),
  })).filter((filter) => filter.rows.length > 0);
  const filter = filters.find(({ value }) => value === wanted);

  const choices = (
    <>
      {undated && (
        <DateInput
          label="Loading day"
          required
          value={day}
          onChange={(chosen) => {
            setDay(chosen);
            onAnswer({ day: chosen ?? undefined });
          }}
        />
      )}
      {date_doubt && (
        <Section title={`${date_doubt.written} is read as`}>
          <ChipRow
            label="Date order"
            options={dateOrderChoices(date_doubt)}
            value={answers.date_order}
            onChange={(date_order) => onAnswer({ date_order })}
          />
        </Section>
      )}
      <ColumnCards
        columns={columns}
        sideways={!wide && !missing}
        busy={busy}
        onRemap={(fields) => onAnswer({ columns: fields })}
      />
    </>
  );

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
        <ReadRows rows={question ? [] : (filter?.rows ?? rows)}>
          <View style={styles.parts}>
            {question ? (
              <Banner tone={missing ? 'bad' : 'note'} message={question} />
            ) : (
              <OutcomeCounts rows={rows} />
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
                  <Txt variant="small" tone="second" numberOfLines={2}>
                    Titles and totals left out:{' '}
                    {skipped_lines.map((line) => `line ${line}`).join(', ')}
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
