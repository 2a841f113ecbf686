import { invalidInput, type Page } from '@outgate/domain';

export const invalidCursor = () =>
  invalidInput({ cursor: 'Cursor must come from an earlier page' });

/** Reads one item more than a page, which shows whether another page follows. */
export const readPage = async <Item>(
  limit: number,
  find: (count: number) => Promise<Item[]>,
  cursorAt: (item: Item) => string,
): Promise<Page<Item>> => {
  const found = await find(limit + 1);
  const last = found.length > limit && found[limit - 1];
  return { items: found.slice(0, limit), next_cursor: last ? cursorAt(last) : null };
};
