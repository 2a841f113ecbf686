import type { Caller } from '@outgate/domain';

/** Whoever runs `npm run admin`. They hold the database's password, so no center is closed to them. */
export const OPERATOR = null;

/** Who makes an admin change: a supervisor, or the operator. */
export type Author = Caller | typeof OPERATOR;

/** Whether any of these centers is the author's. */
export const reaches = (author: Author, centerIds: string[]) =>
  author === OPERATOR || centerIds.some((id) => author.user.center_ids.includes(id));
