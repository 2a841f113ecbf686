import * as z from 'zod';
import { CODE_PAGES, DATE_ORDERS, IMPORT_FIELDS } from '../tripImport.ts';
import { booleanField, boundedText, choiceField, dayField, idField } from './fields.ts';

export const ANSWERS_NOT_AN_OBJECT = 'Answers must be a JSON object';

const linesField = (label: string) => {
  const error = `${label} must be a list of line numbers`;
  return z.array(z.int(error), error);
};

/** What the person has said about a list that could be read more than one way. */
export const importAnswersSchema = z
  .object(
    {
      /** Used unless most of the list's dates contradict it. */
      date_order: choiceField('Date order', DATE_ORDERS),
      /** The order was chosen for this list, so it is used even if most dates contradict it. */
      date_order_confirmed: booleanField('Date order confirmed'),
      /** The day of a list that gives times and no dates, or the first of one divided by weekdays. */
      day: dayField('Day'),
      /** The code page of a file that is not Unicode. Left out, it is guessed. */
      encoding: choiceField('Encoding', CODE_PAGES),
      /** What each column holds, from the left, in place of what the headings suggest. */
      columns: z.array(choiceField('A column', IMPORT_FIELDS).nullable(), 'Columns must be a list'),
      /** A blank destination, carrier, date or time is a cell merged with the one above. */
      fill_down: booleanField('Fill down'),
      /** By line: the code of the trip that a row stands for, or null if the row is a new trip. */
      same_as: z.record(
        z.string().regex(/^\d+$/),
        boundedText('Trip code').toUpperCase().nullable(),
        'Same as must give a trip code, or null, for each line number',
      ),
      /** The lines whose cancelled trips are to be made again. */
      make_anew: linesField('Make anew'),
      /** Applies the list's differences to the trips that are still Assigned. */
      update: booleanField('Update'),
      /** The lines that `update` leaves out. */
      leave_unchanged: linesField('Leave unchanged'),
      /** Made by the caller. A retry with the same one reports what the first try did. */
      import_id: idField('Import id'),
    },
    ANSWERS_NOT_AN_OBJECT,
  )
  .partial();

export type ImportAnswers = z.input<typeof importAnswersSchema>;
