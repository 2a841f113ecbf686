import { nameKey } from '@outgate/domain';

/** Compares as names are compared, so that "leon" is found in "León". */
export const looselyIncludes = (text: string, typed: string): boolean =>
  nameKey(text).includes(nameKey(typed));
