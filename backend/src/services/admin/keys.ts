import { randomUUID } from 'node:crypto';
import {
  issuedKey,
  keyLogEntry,
  requireCenter,
  requireVisible,
  type ApiKey,
  type Caller,
} from '@outgate/domain';
import type { NewKey } from '@outgate/domain/schemas';
import { digestOf, KEY_PREFIX, newSecret } from '../../core/secrets.ts';
import { publishAccessChange } from '../../live/publish.ts';
import {
  findKey,
  insertKey,
  listKeys,
  listUnrevokedKeys,
  markKeysRevoked,
} from '../../repositories/keys.ts';
import { adminChange, type AdminChange, type AdminDependencies } from './adminChange.ts';

export const readKeys = ({ pool }: AdminDependencies, caller: Caller, centerId: string) =>
  listKeys(pool, requireCenter(caller, centerId).id);

export const addKey = (deps: AdminDependencies, caller: Caller, fields: NewKey) =>
  adminChange(deps, caller, async ({ db, now, log }) => {
    requireCenter(caller, fields.center_id);
    const key = issuedKey({ id: randomUUID(), ...fields }, now);
    const token = KEY_PREFIX + newSecret();
    await insertKey(db, key, digestOf(token));
    log(keyLogEntry(key));
    return { key, token };
  });

const revoke = async ({ db, now, log }: AdminChange, keys: ApiKey[]) => {
  const ids = keys.map(({ id }) => id);
  await markKeysRevoked(db, ids, now);
  await publishAccessChange(db, ids);
  for (const key of keys) log(keyLogEntry({ ...key, revoked_at: now }));
};

export const revokeKey = (deps: AdminDependencies, caller: Caller, id: string) =>
  adminChange(deps, caller, async (change): Promise<ApiKey> => {
    const key = requireVisible(caller, await findKey(change.db, id), 'Key');
    if (key.revoked_at) return key;
    await revoke(change, [key]);
    return { ...key, revoked_at: change.now };
  });

/** Revokes the keys of every center, and gives how many there were. */
export const revokeAllKeys = async (change: AdminChange) => {
  const keys = await listUnrevokedKeys(change.db);
  await revoke(change, keys);
  return keys.length;
};
