import { hash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a header or an address. */
export const newSecret = () => randomBytes(32).toString('base64url');

/** Starts a key's token, to tell it from a session's, and so that a leaked one can be searched for. */
export const KEY_PREFIX = 'outgate_key_';

/** What is stored in a secret's place, so that a copy of the database signs nobody in. */
export const digestOf = (secret: string) => hash('sha256', secret, 'buffer');
