import * as z from 'zod';
import { ROLES } from '../roles.ts';
import { centerShape } from './setup.ts';
import { id, instant, text } from './values.ts';

export const userShape = z
  .object({
    id,
    /** The work email, trimmed and in lower case. */
    external_subject: z.email(),
    name: text,
    role: z.enum(ROLES),
    center_ids: z.array(id),
    active: z.boolean(),
  })
  .meta({ id: 'User' });

/** A person, and what came of adding them. */
export const addedPersonShape = userShape.extend({
  /** False if they were already in every center asked for. */
  added: z.boolean(),
  /** Whether the mail server took their welcome mail. */
  invited: z.boolean(),
});

/** A person and the active centers they work in. */
export const identityShape = z.object({ user: userShape, centers: z.array(centerShape) });

export const sessionShape = identityShape.extend({ token: text, expires_at: instant });

export type User = z.infer<typeof userShape>;
export type Actor = Pick<User, 'id' | 'name' | 'role'>;
export type AddedPerson = z.infer<typeof addedPersonShape>;
export type Identity = z.infer<typeof identityShape>;
export type Session = z.infer<typeof sessionShape>;
