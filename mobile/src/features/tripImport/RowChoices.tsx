import { FIELD_NAMES, fieldValueText, STATUS_NAMES, type FieldChange } from '@outgate/domain';
import { View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { SwitchRow } from '../../components/SwitchRow';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { themedStyles } from '../../theme/themedStyles';
import { kindOf, type TripRow } from './outcomes';
import type { AnswerControls } from './useTripImport';

interface RowChoicesProps extends AnswerControls {
  row: TripRow;
}

const withLine = (lines: number[] = [], line: number, held: boolean) => [
  ...lines.filter((other) => other !== line),
  ...(held ? [line] : []),
];

const inWords = ({ field, from, to }: FieldChange, timezone: string) => ({
  name: FIELD_NAMES[field],
  stored: fieldValueText(field, from, timezone),
  listed: fieldValueText(field, to, timezone),
});

/** What happens to each field in which the list differs from the stored trip. */
const differenceLines = (row: TripRow, timezone: string) => {
  if (row.outcome === 'new') {
    return (row.resembles?.differences ?? []).map((difference) => {
      const { name, stored, listed } = inWords(difference, timezone);
      return `${name} is ${stored} there; the list says ${listed}`;
    });
  }
  const lines = row.differences.map((difference) => {
    const { name, stored, listed } = inWords(difference, timezone);
    if (row.outcome === 'updated' && row.updatable.includes(difference.field)) {
      return `${name} changes from ${stored} to ${listed}`;
    }
    const edited = row.edited.includes(difference.field) ? ', as edited in the app' : '';
    const why = row.status === 'assigned' ? edited : `, as the trip is ${STATUS_NAMES[row.status]}`;
    return `${name} stays ${stored}${why}; the list says ${listed}`;
  });
  const code = `Trip code stays ${row.trip.code}; the list says ${row.listed_code}`;
  return row.listed_code ? [code, ...lines] : lines;
};

/** How a row matches a stored trip, and what the person can decide about it. */
export const RowChoices = ({ row, answers, onAnswer }: RowChoicesProps) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const { line, resembles } = row;
  const { same_as, make_anew, leave_unchanged } = answers;
  const kind = kindOf(row, answers);
  const cancelled = row.outcome === 'new' ? row.replaces : kind === 'cancelled' && row.trip.code;
  const lines = cancelled ? [] : differenceLines(row, timezone);
  if (!resembles && !cancelled && lines.length === 0) return null;

  return (
    <View style={styles.choices}>
      {resembles && <Txt variant="smallStrong">Is this the same trip as {resembles.code}?</Txt>}
      {lines.map((text) => (
        <Txt key={text} variant="small" tone="note" numberOfLines={5}>
          {text}
        </Txt>
      ))}
      {resembles && (
        <ChipRow
          label={`Is line ${line} the same trip as ${resembles.code}?`}
          options={[
            { value: resembles.code, label: 'Same trip' },
            { value: null, label: 'Another trip' },
          ]}
          value={same_as?.[line]}
          onChange={(code = null) => onAnswer({ same_as: { ...same_as, [line]: code } })}
        />
      )}
      {cancelled && (
        <SwitchRow
          label={`Make ${cancelled} anew`}
          hint="It was cancelled. The new trip gets an automatic code."
          value={make_anew?.includes(line) ?? false}
          onValueChange={(on) => onAnswer({ make_anew: withLine(make_anew, line, on) })}
        />
      )}
      {kind === 'changed' && answers.update && (
        <SwitchRow
          label={`Update ${row.trip.code}`}
          value={!leave_unchanged?.includes(line)}
          onValueChange={(on) =>
            onAnswer({ leave_unchanged: withLine(leave_unchanged, line, !on) })
          }
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  choices: {
    gap: space.sm,
    marginTop: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
