import {
  askDateOrder,
  DATE_ORDERS,
  type ImportAnswers,
  type DateDoubt,
  type DateOrder,
  type Day,
} from '@outgate/domain';
import { daysApart, type WrittenDate } from './writtenDate.ts';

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

const readsBothWays = (date: WrittenDate) => date.day_first && date.month_first;

/** Dates this far apart, such as a Friday and a Monday, can belong to one list. */
const DAYS_TOGETHER = 3;

/**
 * Whether the only date that decides the order may be a typo: it is days away from all the others,
 * or the other order would put them nearer to today.
 */
const mayBeMistyped = (proof: WrittenDate, others: WrittenDate[], order: DateOrder, today: Day) => {
  const nearestTo = (day: Day, reading: DateOrder) =>
    Math.min(
      ...others.flatMap((date) => date[reading] ?? []).map((other) => daysApart(other, day)),
    );
  return (
    nearestTo(proof[order] ?? today, order) > DAYS_TOGETHER ||
    DATE_ORDERS.some((other) => nearestTo(today, other) < nearestTo(today, order))
  );
};

/**
 * Whether a list puts the day or the month first; null if that changes none of its dates. The
 * person's answer stands unless most dates contradict it. With no answer, dates like 15/04 settle it.
 */
export const settleDateOrder = (
  dates: DateOnLine[],
  { date_order: answer, date_order_confirmed }: ImportAnswers,
  today: Day,
): { order: DateOrder | null; doubt: DateDoubt | null } => {
  const open = dates.filter((date) => date.day_first !== date.month_first);
  const example = open.find(readsBothWays) ?? open[0];
  if (!example) return { order: null, doubt: null };
  const proofs = open.filter((date) => !readsBothWays(date));
  const ask = (date: DateOnLine) => askDateOrder(date.line, doubtOver(date));

  if (answer) {
    const against = proofs.filter((date) => !date[answer]);
    const isOutvoted = 2 * against.length > dates.length;
    if (isOutvoted && !date_order_confirmed) throw ask(against[0] ?? example);
    return { order: answer, doubt: doubtOver(example) };
  }

  const [order, otherOrder] = DATE_ORDERS.filter((order) => proofs.some((date) => date[order]));
  const [proof, secondProof] = proofs;
  if (!proof || !order || otherOrder) throw ask(example);
  const decidesAlone = !secondProof && example !== proof;
  const others = dates.filter((date) => date !== proof);
  if (decidesAlone && mayBeMistyped(proof, others, order, today)) throw ask(example);
  return { order, doubt: null };
};
