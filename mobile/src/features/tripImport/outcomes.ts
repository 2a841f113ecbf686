import { type ImportOutcome, type ImportRow } from '@outgate/domain';

export const OUTCOMES: ImportOutcome[] = ['new', 'exists', 'invalid'];

export const OUTCOME_LOOKS = {
  new: { label: 'New', tone: 'good', icon: 'add-circle-outline' },
  exists: { label: 'Already here', tone: 'note', icon: 'checkmark-done-outline' },
  invalid: { label: 'To fix', tone: 'bad', icon: 'alert-circle-outline' },
} as const;

export const rowsWith = (outcome: ImportOutcome, rows: ImportRow[]) =>
  rows.filter((row) => row.outcome === outcome);
