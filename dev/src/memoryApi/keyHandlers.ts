import {
  issuedKey,
  keyLogEntry,
  requireCenter,
  requirePermission,
  requireVisible,
  type ApiKey,
} from '@outgate/domain';
import { newKeySchema } from '@outgate/domain/schemas';
import { inputFor } from './access.ts';
import { logChange } from './adminChange.ts';
import type { CallContext, Handlers } from './handlers.ts';
import { inCenter, withId } from './records.ts';

const logKey = (context: CallContext, key: ApiKey) => {
  const { action, before, after, ...subject } = keyLogEntry(key);
  logChange(context, subject, action, { before: before ?? undefined, after });
};

export const revoke = (context: CallContext, keyId: string) => {
  const { records, caller } = context;
  const key = requireVisible(caller, withId([...records.keys.values()], keyId), 'Key');
  if (!key.revoked_at) logKey(context, Object.assign(key, { revoked_at: records.now() }));
};

export const keyHandlers = {
  keys({ records, caller }, centerId) {
    requirePermission(caller.user.role, 'administer');
    return inCenter([...records.keys.values()], requireCenter(caller, centerId).id).reverse();
  },

  addKey(context, input) {
    const { records, caller } = context;
    const fields = inputFor(context, 'administer', newKeySchema, input);
    requireCenter(caller, fields.center_id);
    const key = issuedKey({ id: records.newId(), ...fields }, records.now());
    const token = records.newId();
    records.keys.set(token, key);
    logKey(context, key);
    return { key, token };
  },

  revokeKey(context, keyId) {
    requirePermission(context.caller.user.role, 'administer');
    revoke(context, keyId);
  },
} satisfies Partial<Handlers>;
