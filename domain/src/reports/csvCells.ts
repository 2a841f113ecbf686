import type { Instant } from '../model.ts';
import { DAY, MINUTE, instantAt } from '../time.ts';
import { utcOffsetAt } from '../timeZones.ts';

/** A spreadsheet that expects semicolons or tabs ignores our quotes, so a cell can start mid-text. */
const BEFORE_FORMULA = /(?:^|[;\t\r\n])[ "]*(?=[=+\-@＝＋－＠])/g;

/** Quoted where CSV needs it, and behind an apostrophe where a spreadsheet would run it. */
export const textCell = (text: string | null) => {
  if (!text) return '';
  const inert = text.replace(BEFORE_FORMULA, (start) => `${start}'`);
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
};

const PLAIN_NUMBER = /^[1-9]\d{0,10}$/;
const NUMBER_OR_DATE =
  /^(?=.*\d)([\d\s.,:/%$()+e-]|jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)+$/i;

/** Whether a spreadsheet may show a text as something else: `00417` as 417, `12-3` as a date. */
export const spreadsheetsMisread = (text: string) =>
  NUMBER_OR_DATE.test(text) && !PLAIN_NUMBER.test(text);

/**
 * Writes instants as `2027-01-07 14:05:09` on a zone's clock, which spreadsheets read as a time.
 * Asking Intl is slow, so it is asked once about each day, unless the clocks change on that day.
 */
export const timeCellsIn = (timezone: string) => {
  const steadyOffsets = new Map<number, number | undefined>();
  return (instant: Instant | null) => {
    if (!instant) return '';
    const time = Date.parse(instant);
    const midnight = time - (time % DAY);
    if (!steadyOffsets.has(midnight)) {
      const offset = utcOffsetAt(midnight, timezone);
      steadyOffsets.set(
        midnight,
        offset === utcOffsetAt(midnight + DAY, timezone) ? offset : undefined,
      );
    }
    const ahead = steadyOffsets.get(midnight) ?? utcOffsetAt(time, timezone);
    const local = instantAt(time + ahead * MINUTE);
    return `${local.slice(0, 10)} ${local.slice(11, 19)}`;
  };
};
