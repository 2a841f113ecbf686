import type { BillingFields } from '../model.ts';
import { amountText } from '../money.ts';
import { spreadsheetsMisread, textCell } from './csvCells.ts';
import type { ReportScope } from './period.ts';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => string | number | null | undefined;
  /** What a person typed, in the columns that hold it. */
  text?: (row: Row) => string | null | undefined;
}

/** The kinds of column, for a file with this kind of row. */
export const columnKinds = <Row>() => ({
  /** Holds what Outgate worded, which needs no quoting. */
  ours: (title: string, cell: Column<Row>['cell']): Column<Row> => ({ title, cell }),

  typed: (title: string, text: NonNullable<Column<Row>['text']>): Column<Row> => ({
    title,
    text,
    cell: (row) => textCell(text(row) ?? null),
  }),
});

/**
 * Excel drops the zeros from a seal like `00417`, quoted or not, and every way to stop it changes
 * the value for other programs. So the cell stays exact, and is repeated among words, which Excel
 * leaves alone.
 */
export const numbersAsTyped = <Row>(
  columns: Column<Row>[],
  title = 'Numbers as typed',
): Column<Row> => ({
  title,
  cell: (row) =>
    textCell(
      columns
        .filter(({ text }) => text && spreadsheetsMisread(text(row) ?? ''))
        .map((column) => `${column.title}: ${column.text?.(row)}`)
        .join(' | '),
    ),
});

export const yesOrNo = (isTrue: boolean) => (isTrue ? 'Yes' : 'No');

export const amountCell = ({ billing }: { billing: BillingFields | null }) =>
  billing && amountText(billing.amount_minor).replaceAll(',', '');

/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const line = (cells: ReturnType<Column<unknown>['cell']>[]) => `${cells.join(',')}\r\n`;

/** The words of a text that any header and file system can carry. */
const asciiWords = (text = '') =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .slice(0, 40)
    .match(/[A-Za-z0-9]+/g) ?? [];

/** The parts of a file, so that it can be written a row at a time. */
export const csvFile = <Row>(subject: string, scope: ReportScope, columns: Column<Row>[]) => {
  const { center, carrier, type, from, to } = scope;
  const narrowedTo = [carrier, type].flatMap((text) => asciiWords(text));
  return {
    name: `${[subject, center.code, ...narrowedTo, from, 'to', to].join('-')}.csv`,
    mime: 'text/csv; charset=utf-8',
    head: BYTE_ORDER_MARK + line(columns.map(({ title }) => title)),
    lineOf: (row: Row) => line(columns.map(({ cell }) => cell(row))),
  };
};

export type CsvFile<Row> = ReturnType<typeof csvFile<Row>>;
