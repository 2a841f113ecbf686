import {
  addDays,
  DAY,
  instantAt,
  msBetween,
  weekdayOf,
  type DateOrder,
  type Day,
} from '@outgate/domain';

/** A date as each order reads it; undefined where that order gives no such day. */
export type WrittenDate = Record<DateOrder, Day | undefined> & {
  text: string;
  /** A placeholder date, which a program puts before a time that has none. */
  isZero?: boolean;
  /** The day that "mar 12" is if it means martes, not March. */
  tuesday?: Day;
};

const MONTHS = [
  'january enero janeiro',
  'february febrero fevereiro',
  'march marzo marco',
  'april abril',
  'may mayo maio',
  'june junio junho',
  'july julio julho',
  'august agosto',
  'september septiembre setiembre setembro',
  'october octubre outubro',
  'november noviembre novembro',
  'december diciembre dezembro',
].map((names) => names.split(' ').flatMap((name) => [name, name.slice(0, 4), name.slice(0, 3)]));

const WEEKDAYS = [
  'monday lunes segunda',
  'tuesday tues martes terca',
  'wednesday miercoles quarta',
  'thursday thur thurs jueves quinta',
  'friday viernes sexta',
  'saturday sabado',
  'sunday domingo',
].map((names) => names.split(' ').flatMap((name) => [name, name.slice(0, 3)]));

const WEEKDAY = new RegExp(
  String.raw`\b(?<name>${WEEKDAYS.flat().join('|')})\b(?:-feira)?(?:[ .,]+(?<number>\d{1,2})(?![\d:]))?`,
);

const MONTH = String.raw`(?<![a-z])(?:${MONTHS.flat().join('|')})(?![a-z])`;
const ORDINAL = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|o)?`;
// Two digits after a month's name are its year, unless they begin a time.
const YEAR = String.raw`(?:[ ,./-]*(?<!\d)(?<year>20\d\d|\d\d(?![:.]?\d| ?[aph])))?`;

const SPELLINGS = [
  String.raw`(?<year>\d{4})[./-](?<month>\d{1,2}|${MONTH})[./-](?<day>\d{1,2})`, // 2027-04-15
  String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)`, // 20270415
  String.raw`(?<first>\d{1,2})[./-](?<second>\d{1,2})[./-](?<year>\d{4}|\d\d)`, // 15/04/27
  String.raw`${ORDINAL}(?: de | of |[ ./-]?)(?<month>${MONTH})(?:\.? del?)?${YEAR}`, // 15-Apr-27
  String.raw`(?<month>${MONTH})[ ./-]*${ORDINAL}${YEAR}`, // April 15th, 2027
  String.raw`(?<first>\d{1,2})/(?<second>\d{1,2})`, // 15/04
].map((spelling) => new RegExp(String.raw`(?<![\d:])${spelling}(?![\d:])`));

/** Spreadsheets count days from here, and give this date to a time that has none. */
export const SPREADSHEET_EPOCH = '1899-12-30';

export const daysApart = (a: Day, b: Day) => Math.abs(msBetween(a, b)) / DAY;

/** A short year or a serial number that lands further off than this meant something else. */
const isNear = (day: Day, today: Day) => daysApart(day, today) < 3 * 366;

const realDay = (year: number, month: number, day: number) => {
  const moment = new Date(Date.UTC(year, month - 1, day));
  const exists = moment.getUTCMonth() === month - 1 && moment.getUTCDate() === day;
  return exists ? instantAt(moment.getTime()).slice(0, 10) : undefined;
};

const monthNumber = (month = '') =>
  Number(month) || MONTHS.findIndex((names) => names.includes(month)) + 1;

const dayOf = ({ year = '', month = '', day = '' }, today: Day) => {
  const inYear = (number: number) => realDay(number, monthNumber(month), Number(day));
  if (year.length === 4) return inYear(Number(year));

  const thisYear = Number(today.slice(0, 4));
  return (year ? [2000 + Number(year)] : [thisYear - 1, thisYear, thisYear + 1])
    .flatMap((number) => inYear(number) ?? [])
    .sort((a, b) => daysApart(a, today) - daysApart(b, today))
    .find((candidate) => isNear(candidate, today));
};

/** The weekday in a text that is in lower case, and the day of the month if that follows it. */
export const findWeekday = (within: string) => {
  const match = WEEKDAY.exec(within);
  if (!match?.groups) return undefined;
  const { name = '', number } = match.groups;
  return {
    text: match[0],
    weekday: WEEKDAYS.findIndex((names) => names.includes(name)),
    number: Number(number),
  };
};

/** How far from its list a day that is written without its month can lie. */
const PLANNING_DAYS = 42;

/** The first day, on or after `from`, that is this weekday and has its number if it has one. */
export const nextDayLike = (
  { weekday, number }: { weekday: number; number: number },
  from: Day,
) => {
  for (let ahead = (weekday - weekdayOf(from) + 7) % 7; ahead < PLANNING_DAYS; ahead += 7) {
    const day = addDays(from, ahead);
    if (!number || Number(day.slice(8)) === number) return day;
  }
  return undefined;
};

/** The Tuesday that "mar 12" names, unless the 12th of March comes no later. */
const tuesdayIn = (text: string, inMarch: Day | undefined, today: Day) => {
  const written = /^mar[ .,]+\d+$/.test(text) && findWeekday(text);
  if (!written) return undefined;
  const lastWeek = addDays(today, -7);
  const tuesday = nextDayLike(written, lastWeek);
  return tuesday && inMarch && inMarch >= lastWeek && inMarch <= tuesday ? undefined : tuesday;
};

/** The years of the epochs that programs use as placeholder dates. */
const ZERO_YEAR = /^(0001|1601|1753|(18)?99|(00|19|20)?00|(19)?(04|70))$/;

const isTurnOfYear = (a: number, b: number) =>
  Math.max(a, b) <= 1 || (Math.min(a, b) === 12 && Math.max(a, b) >= 30);

/** The date in a text that is in lower case. With no year, it is the nearest such day. */
export const findDate = (within: string, today: Day): WrittenDate | undefined => {
  // Before a whole date, "mar" can only be its weekday.
  const afterTuesday = /^mar[.,]* /.test(within) && findDate(within.slice(4), today);
  if (afterTuesday) return afterTuesday;

  const match = SPELLINGS.find((spelling) => spelling.test(within))?.exec(within);
  if (!match?.groups) return undefined;
  const { year = '', month, day, first, second } = match.groups;
  const day_first = dayOf({ year, month: month ?? second, day: day ?? first }, today);
  return {
    text: match[0],
    day_first,
    month_first: dayOf({ year, month: month ?? first, day: day ?? second }, today),
    isZero:
      ZERO_YEAR.test(year) && isTurnOfYear(Number(day ?? first), monthNumber(month ?? second)),
    tuesday: tuesdayIn(match[0], day_first, today),
  };
};

/** The date that a spreadsheet keeps as this count of days. */
export const serialDate = (text: string, today: Day): WrittenDate | undefined => {
  const day = addDays(SPREADSHEET_EPOCH, Number(text));
  return isNear(day, today) ? { text, day_first: day, month_first: day } : undefined;
};
