import * as z from 'zod';
import { ROLES } from '../roles.ts';
import { keyShape } from './keys.ts';
import { centerShape } from './setup.ts';
import { id, instant, text } from './values.ts';

export const userShape = z
  .object({
    id,
    external_subject: text.describe('The work email, in lower case. A key’s is empty.'),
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

/** A person or a key, and the active centers they work in. */
export const identityShape = z.object({
  user: userShape,
  centers: z.array(centerShape),
  key: keyShape.pick({ access: true, expires_at: true }).optional(),
});

export const sessionShape = identityShape.extend({ token: text, expires_at: instant });

export type User = z.infer<typeof userShape>;
export type Actor = Pick<User, 'id' | 'name' | 'role'>;
export type AddedPerson = z.infer<typeof addedPersonShape>;
export type Identity = z.infer<typeof identityShape>;
export type Session = z.infer<typeof sessionShape>;
