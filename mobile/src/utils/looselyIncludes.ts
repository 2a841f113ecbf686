import { matchKey } from '@outgate/domain';

const loosely = (text: string): string =>
  matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Ignores case, accents, spaces and hyphens, so that "leon" is found in "León". */
export const looselyIncludes = (text: string, typed: string): boolean =>
  loosely(text).includes(loosely(typed));
