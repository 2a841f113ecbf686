import {
  missingColumnProblem,
  type ImportAnswers,
  type ImportOutcome,
  type ImportReading,
} from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ChipRow } from '../../components/ChipRow';
import { DateInput } from '../../components/form/DateInput';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { ColumnStrip } from './ColumnStrip';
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

/** How a list's columns, dates and rows were read, with the means to put each right. */
export const ListPreview = ({ reading, answers, busy, onAnswer }: ListPreviewProps) => {
  const styles = useStyles();
  const { columns, rows, skipped_lines, date_doubt, undated } = reading;
  const [day, setDay] = useState(answers.day ?? null);
  const [wanted, setWanted] = useState<ImportOutcome | null>(null);

  const missing = missingColumnProblem(columns);
  const filters = OUTCOMES.map((value) => ({
    value,
    label: OUTCOME_LOOKS[value].label,
    rows: rowsWith(value, rows),
  })).filter((filter) => filter.rows.length > 0);
  const filter = filters.find(({ value }) => value === wanted);

  return (
    <ReadRows rows={filter?.rows ?? rows}>
      <View style={styles.parts}>
        {missing ? (
          <Banner
            tone="bad"
            title={missing}
            message="Tap the column that holds it, or add it to the list."
          />
        ) : (
          <OutcomeCounts rows={rows} />
        )}
        <ColumnStrip
          columns={columns}
          busy={busy}
          onRemap={(fields) => onAnswer({ columns: fields })}
        />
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
        {undated && (
          <DateInput
            label="Loading day"
            required
            hint="The list gives times but no dates."
            value={day}
            onChange={(chosen) => {
              setDay(chosen);
              onAnswer({ day: chosen ?? undefined });
            }}
            style={styles.day}
          />
        )}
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
              Titles and totals left out: {skipped_lines.map((line) => `line ${line}`).join(', ')}
            </Txt>
          )}
        </Section>
      </View>
    </ReadRows>
  );
};

const useStyles = themedStyles(({ size, space }) => ({
  parts: { gap: space.xl },
  day: { maxWidth: size.column },
}));
