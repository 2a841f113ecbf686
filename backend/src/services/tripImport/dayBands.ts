import { addDays, type DateOrder, type Day } from '@outgate/domain';
import { excerptOf, foldText, withHyphens } from './cells.ts';
import type { SheetRow } from './sheet.ts';
import { findDate, findWeekday, nextDayLike, type WrittenDate } from './writtenDate.ts';
import { LONGEST_TIME } from './writtenTime.ts';

/** A row like "THURSDAY" or "Night shift 14/01/2027", which dates the rows beneath it. */
export interface DayBand {
  line: number;
  text: string;
  date?: WrittenDate;
  weekday?: ReturnType<typeof findWeekday>;
}

const DAY_WORDS = /\b(date|day|fecha|dia|data)\b/g;

/** A weekday's name that means nothing else, unlike those in "Segunda vuelta" and "Santo Domingo". */
const PLAIN_WEEKDAY =
  /[a-z]day|lunes|martes|miercoles|jueves|viernes|sabado|(?<!to\.? )domingo|-feira/;

/** The band that a row is, if it names a day and holds too little to be a trip. */
export const dayBandOf = ({ line, cells }: SheetRow, today: Day): DayBand | undefined => {
  const filled = [...new Set(cells.filter(Boolean))];
  const text = filled.join(' ');
  if (filled.length > 2 || text.length > LONGEST_TIME) return undefined;

  const words = foldText(withHyphens(text));
  const date = findDate(words, today);
  const besideDate = words.replace(date?.text ?? '', '');
  const weekday = findWeekday(besideDate);
  const rest = besideDate.replace(weekday?.text ?? '', '').replace(DAY_WORDS, '');
  if (!(date ?? weekday)) return undefined;
  if (date?.tuesday) return { line, text };
  if (!/[a-z\d]/.test(rest)) return { line, text, weekday, date };

  const mayBeUnfinishedTrip = filled.length > 1 || /[a-z]-?\d|\d{3}/.test(rest);
  if (mayBeUnfinishedTrip) return undefined;
  if (!date) return PLAIN_WEEKDAY.test(words) ? { line, text, weekday } : undefined;
  // Among other words, "1/2" and "5 de Mayo" may not be dates. Left undated, the rows below get an
  // error.
  return { line, text, date: (weekday ?? /\d{4}|\d\D\d+\D\d/.test(date.text)) ? date : undefined };
};

/** The day of each band. Weekdays count on from `firstDay`, or from the last date above them. */
const daysOfBands = (bands: DayBand[], order: DateOrder, firstDay: Day | undefined) => {
  let from = firstDay;
  return bands.map(({ date, weekday }) => {
    // "Monday 12" is searched from six days back, so any day of its week works as the answer.
    const day = date
      ? date[order]
      : from && weekday && nextDayLike(weekday, weekday.number ? addDays(from, -6) : from);
    from = day ?? from;
    return day;
  });
};

/** Gives the day of a row that has no date of its own: its band's, or else the answered one. */
export const dayFinder = (bands: DayBand[], order: DateOrder, answered: Day | undefined) => {
  const days = daysOfBands(bands, order, answered);
  return (line: number): { day?: Day; problem?: string } => {
    const at = bands.findLastIndex((band) => band.line < line);
    const [band, day] = [bands[at], days[at]];
    if (!band || day) return { day: day ?? answered };
    return {
      problem: `Which day is “${excerptOf(band.text)}”, on line ${band.line}? Write it like 2027-04-15`,
    };
  };
};
