// The records' types without their schemas, so that importing one never loads zod.
export type * from './records/index.ts';
export type { Day, Instant } from './time.ts';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
