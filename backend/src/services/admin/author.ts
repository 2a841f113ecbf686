import type { Caller } from '@outgate/domain';

/** Whoever runs `npm run admin`. They have the database's password, so they may change any center. */
export const OPERATOR = null;

/** Who makes an admin change: a supervisor, or the operator. */
export type Author = Caller | typeof OPERATOR;

/** Whether any of these centers is the author's. */
export const managesAny = (author: Author, centerIds: string[]) =>
  author === OPERATOR || centerIds.some((id) => author.user.center_ids.includes(id));
