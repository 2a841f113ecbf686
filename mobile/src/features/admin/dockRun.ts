import { LIMITS } from '@outgate/domain';

const RANGE_SEPARATOR = /\s+(?:to|-)\s+|\s*(?:\.{2,}|[…–—])\s*/i;
// A bare hyphen is a range only if both ends share a prefix: "D1-D24" and "1-12", but not "A1-2".
const HYPHENATED_RUN = /^(\D*)(\d+)-\1(\d+)$/i;
const NUMBERED = /^(.*?)(\d{1,9})(\D*)$/;

const numbered = (label = '') => {
  const [, before = '', digits, after = ''] = NUMBERED.exec(label) ?? [];
  return digits ? { before, digits, after, frame: `${before}#${after}`.toUpperCase() } : null;
};

const expand = (part: string): string[] => {
  const ends = part.replace(HYPHENATED_RUN, '$1$2 to $3').split(RANGE_SEPARATOR);
  const first = numbered(ends[0]);
  const last = numbered(ends[1]);
  if (ends.length !== 2 || !first || !last) return [part];
  if (last.frame !== first.frame && last.frame !== '#') return [part];

  const numbers = [Number(first.digits), Number(last.digits)];
  const from = Math.min(...numbers);
  const width = /^0\d/.test(first.digits) ? first.digits.length : 1;
  // Expanding one past the limit is enough for validation to refuse the range.
  const length = Math.min(Math.max(...numbers) - from, LIMITS.docksPerRun) + 1;
  return Array.from(
    { length },
    (_, step) => first.before + String(from + step).padStart(width, '0') + first.after,
  );
};

/** The labels that a supervisor means by "D1", "D1 to D24" or "A1 to A6, Ramp". */
export const dockLabelsIn = (text: string): string[] => {
  const parts = text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  return [...new Set(parts.flatMap(expand))];
};

/** A list of labels short enough for one line: "D1, D2, D3 … D24". */
export const abridged = (labels: string[]): string =>
  labels.length <= 5 ? labels.join(', ') : `${labels.slice(0, 3).join(', ')} … ${labels.at(-1)}`;
