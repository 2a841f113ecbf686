import {
  askDateOrder,
  DATE_ORDERS,
  type DateDoubt,
  type DateOrder,
  type Day,
} from '@outgate/domain';
import type { WrittenDate } from './writtenDate.ts';

interface DateOnLine extends WrittenDate {
  line: number;
}

const spelt = (day: Day | undefined, locale: string) =>
  day &&
  new Date(day).toLocaleDateString(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' });

const doubtOver = ({ text, day_first, month_first }: WrittenDate): DateDoubt => ({
  written: text,
  day_first: spelt(day_first, 'en-GB') ?? 'a mistake',
  month_first: spelt(month_first, 'en-US') ?? 'a mistake',
});

/**
 * Whether a list puts the day or the month first. A date like 15/04 settles it for all the others.
 * If none does, or they disagree, it takes the person's answer.
 */
export const settleDateOrder = (
  dates: DateOnLine[],
  answer: DateOrder | undefined,
): { order: DateOrder; doubt: DateDoubt | null } => {
  const open = dates.filter((date) => date.day_first !== date.month_first);
  const readsBothWays = (date: WrittenDate) => date.day_first && date.month_first;
  const proven = DATE_ORDERS.filter((order) =>
    open.some((date) => date[order] && !readsBothWays(date)),
  );
  const example = open.find(readsBothWays) ?? open[0];
  if (!example || proven.length === 1) return { order: proven[0] ?? 'day_first', doubt: null };

  const doubt = doubtOver(example);
  if (!answer) throw askDateOrder(example.line, doubt);
  return { order: answer, doubt };
};
