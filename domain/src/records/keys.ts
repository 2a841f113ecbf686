import * as z from 'zod';
import { KEY_ACCESSES } from '../roles.ts';
import { id, instant, text } from './values.ts';

/** Lets a program or a screen act for one center. */
export const keyShape = z
  .object({
    id,
    center_id: id,
    name: text,
    access: z.enum(KEY_ACCESSES),
    created_at: instant,
    expires_at: instant,
    last_used_at: instant.nullable().describe('Right to within a minute'),
    revoked_at: instant.nullable(),
  })
  .meta({ id: 'Key' });

/** The only reply that holds a key's token. */
export const issuedKeyShape = z.object({ key: keyShape, token: text });

export type ApiKey = z.infer<typeof keyShape>;
export type IssuedKey = z.infer<typeof issuedKeyShape>;
