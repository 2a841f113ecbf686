import type { Day } from '@outgate/domain';
import { oneLine, foldText, withHyphens } from './cells.ts';
import { findDate, serialDate, SPREADSHEET_EPOCH, type WrittenDate } from './writtenDate.ts';

/** What one cell says of a moment: its date, its time of day or both. */
export interface WrittenTime {
  date?: WrittenDate;
  /** Past midnight. */
  minutes?: number;
  /** Minutes ahead of UTC, when the cell names a zone of its own. */
  offset?: number;
  /** The offset could as well be the end of a window, as in 08:00:00-10:00. */
  mayBeWindow?: boolean;
  /** The date that a program put before a bare time, unless it is a spreadsheet's usual one. */
  zeroDate?: string;
}

const MINUTES_A_DAY = 24 * 60;
const LONGEST_WINDOW = 8 * 60;
export const LONGEST_TIME = 80;

const SERIAL = /^(?:(?<days>\d{5})|0(?=[.,]))(?:[.,](?<fraction>\d+))?$/;
const WEEKDAY =
  /\b(mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom|seg|ter|qua|qui|sex)[a-z]*(-feira)?/;
const LEAD_IN = /^[ ,.()@-]*(a las? |as |at )?|[ ,()-]+$/g;
const CLOCK =
  /^(?<iso>t)?(?<hour>\d{1,2})(?:[:.h]?(?<minute>[0-5]\d))?(?<seconds>:[0-5]\d(?:[.,]\d+)?)? ?(?:(?<half>[ap])(?:\.? ?m)?|(?<unit>h|hs|hrs?|horas|min))?\.? ?(?<zone>z|(?:utc|gmt|[+-]).*)?$/;
const ZONE = /^(?:z|utc|gmt)? ?(?:(?<sign>[+-])(?<hours>0?\d|1[0-4])(?::?(?<minutes>[0-5]\d))?)?$/;

/** `Z`, `UTC`, `GMT-6` or `+05:30`, as minutes ahead of UTC. */
export const offsetOf = (zone: string) => {
  const groups = ZONE.exec(zone.toLowerCase())?.groups;
  if (!groups) return undefined;
  const { sign, hours = 0, minutes = 0 } = groups;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
};

const readClock = (written: string): WrittenTime | undefined => {
  const text = written.replace(/^(t?\d\d)(\d\d)(\d\d)(?!\d)/, '$1:$2:$3');
  const { iso, hour, minute, seconds, half, unit, zone } = CLOCK.exec(text)?.groups ?? {};
  if (!(minute ?? half ?? unit)) return undefined;

  const onDial = Number(hour);
  if (half && onDial > (half === 'a' ? 12 : 23)) return undefined;
  const hours = half ? (onDial % 12) + (half === 'p' ? 12 : 0) : onDial;
  const minutes = hours * 60 + Number(minute ?? 0);
  if (minutes > MINUTES_A_DAY) return undefined;
  if (!zone) return { minutes };

  const offset = offsetOf(zone);
  if (offset === undefined) return undefined;
  if (/^[a-z]/.test(zone)) return { minutes, offset };
  // From a person, "01:30 +1" is the next day and "08:00-10:00" a window. Programs give an offset's
  // hours two digits, and add a T or seconds.
  if (!/^[+-]\d\d/.test(zone) || !(iso ?? seconds ?? /^\+\d\d:?\d\d$/.test(zone))) return undefined;
  const windowLength = (MINUTES_A_DAY - offset - minutes) % MINUTES_A_DAY;
  return {
    minutes,
    offset,
    mayBeWindow: !iso && zone.startsWith('-') && windowLength <= LONGEST_WINDOW,
  };
};

const readSerial = ({ days = '', fraction = '' }, today: Day): WrittenTime | undefined => {
  const date = days ? serialDate(days, today) : undefined;
  if (days && !date) return undefined;
  if (!fraction) return { date };
  const minutes = Number(`0.${fraction}`) * MINUTES_A_DAY;
  // A narrow column saves 08:00 as 0.33, which is 07:55.
  const wasRounded = fraction.length < 4 && minutes % 15 !== 0;
  return wasRounded ? undefined : { date, minutes: Math.round(minutes) };
};

/** Reads the whole of a cell as a date, a time or both. Anything left over makes it unreadable. */
export const readWrittenTime = (cell: string, today: Day): WrittenTime | undefined => {
  if (cell.length > LONGEST_TIME) return undefined;
  const text = foldText(withHyphens(oneLine(cell)));
  const serial = SERIAL.exec(text)?.groups;
  if (serial) return readSerial(serial, today);

  const date = findDate(text, today);
  const rest = date ? text.replace(date.text, '').replace(WEEKDAY, '') : text;
  const clockText = rest.replace(LEAD_IN, '');
  if (!clockText) return date && { date };

  const clock = readClock(clockText);
  if (!clock || !date?.isZero) return clock && { date, ...clock };
  const isUsual = [date.day_first, date.month_first].includes(SPREADSHEET_EPOCH);
  return isUsual ? clock : { ...clock, zeroDate: date.text };
};
