import {
  CODE_PAGES,
  missingColumnProblem,
  type CodePage,
  type ImportReading,
} from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { DateInput } from '../../components/form/DateInput';
import { Section } from '../../components/Section';
import { SheetRow } from '../../components/SheetRow';
import { SwitchRow } from '../../components/SwitchRow';
import { Txt } from '../../components/Txt';
import { useWideScreen } from '../../hooks/useWideScreen';
import { ColumnCards } from './ColumnCards';
import { dateOrderChoices } from './DateOrderQuestion';
import type { AnswerControls } from './useTripImport';

const CODE_PAGE_NAMES: Record<CodePage, string> = {
  'windows-1252': 'Windows',
  macintosh: 'Mac',
  cp850: 'MS-DOS',
};

interface ReadingChoicesProps extends AnswerControls {
  reading: ImportReading;
  busy: boolean;
}

/** How a list's accents, dates, blanks and columns were read, with controls to correct each. */
export const ReadingChoices = ({ reading, answers, busy, onAnswer }: ReadingChoicesProps) => {
  const wide = useWideScreen();
  const { columns, date_order, date_doubt, encoding_doubt, undated, has_blanks } = reading;
  const [day, setDay] = useState(answers.day ?? null);
  return (
    <>
      {encoding_doubt && (
        <Section title="Accents are read as">
          <Txt variant="small" tone="second">
            This file does not say how its accents were saved. Choose the right spelling, or save it
            as CSV UTF-8.
          </Txt>
          <View role="radiogroup" aria-label="Spelling">
            {CODE_PAGES.map((encoding) => (
              <SheetRow
                key={encoding}
                title={`${CODE_PAGE_NAMES[encoding]}: ${encoding_doubt.spellings[encoding]}`}
                chosen={encoding === encoding_doubt.read_as}
                onPress={() => onAnswer({ encoding })}
              />
            ))}
          </View>
        </Section>
      )}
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
      {date_order && (
        <Section title={date_doubt ? `${date_doubt.written} is read as` : 'Dates are read as'}>
          <ChipRow
            label="Date order"
            options={dateOrderChoices(date_doubt)}
            value={date_order}
            onChange={(chosen) => onAnswer({ date_order: chosen })}
          />
        </Section>
      )}
      {has_blanks && (
        <SwitchRow
          label="Fill blanks from above"
          hint="For merged cells: a blank destination, carrier, date or time takes the one above."
          value={answers.fill_down ?? false}
          onValueChange={(fill_down) => onAnswer({ fill_down })}
        />
      )}
      <ColumnCards
        columns={columns}
        sideways={!wide && !missingColumnProblem(columns)}
        busy={busy}
        onRemap={(fields) => onAnswer({ columns: fields })}
      />
    </>
  );
};
