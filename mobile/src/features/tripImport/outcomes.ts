import type { ImportAnswers, ImportOutcome, ImportRow } from '@outgate/domain';

export type TripRow = Exclude<ImportRow, { outcome: 'invalid' }>;

/** A row's kind in the preview, which is more specific than its outcome. */
export const ROW_KINDS = {
  new: { label: 'New', tone: 'good', icon: 'add-circle-outline' },
  unsure: { label: 'To answer', tone: 'accent', icon: 'help-circle-outline' },
  changed: { label: 'Changed', tone: 'accent', icon: 'create-outline' },
  exists: { label: 'Already here', tone: 'note', icon: 'checkmark-done-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle-outline' },
  invalid: { label: 'To fix', tone: 'bad', icon: 'alert-circle-outline' },
} as const;

export type RowKind = keyof typeof ROW_KINDS;

export const kindOf = (row: ImportRow, { same_as }: ImportAnswers = {}): RowKind => {
  if (row.outcome === 'invalid') return 'invalid';
  if (row.outcome === 'new') {
    return row.resembles && same_as?.[row.line] !== null ? 'unsure' : 'new';
  }
  if (row.status === 'cancelled') return 'cancelled';
  return row.updatable.length > 0 ? 'changed' : 'exists';
};

/** Every kind in order, each with its rows. */
export const rowsByKind = (rows: ImportRow[], answers: ImportAnswers) =>
  (Object.keys(ROW_KINDS) as RowKind[]).map((kind) => ({
    kind,
    rows: rowsOfKind(kind, rows, answers),
  }));

export const rowsOfKind = (kind: RowKind, rows: ImportRow[], answers?: ImportAnswers) =>
  rows.filter((row) => kindOf(row, answers) === kind);

export const rowsWith = (outcome: ImportOutcome, rows: ImportRow[]) =>
  rows.filter((row) => row.outcome === outcome);

/** When the trips with this outcome are planned to load, earliest first. */
export const plannedTimesOf = (outcome: TripRow['outcome'], rows: ImportRow[]) =>
  rows.flatMap((row) => (row.outcome === outcome ? row.trip.planned_load_at : [])).sort();
