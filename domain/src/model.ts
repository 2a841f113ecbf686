// The records' types without their schemas, so that importing one never loads zod.
export type * from './records/index.ts';

/** A moment in `toISOString()` form, so that comparing the text compares the time. */
export type Instant = string;

/** A calendar day in no time zone: `YYYY-MM-DD`. */
export type Day = string;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
