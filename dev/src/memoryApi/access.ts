import {
  DAY,
  ROLE_NAMES,
  Refusal,
  instantAt,
  keyIdentity,
  keyWorks,
  requirePermission,
  type Permission,
  type Identity,
  type Session,
} from '@outgate/domain';
import { refusalFromZod } from '@outgate/domain/schemas';
import type { ZodType } from 'zod';
import { withId, type Records } from './records.ts';

export const identityOf = (records: Records, token: string): Identity | undefined => {
  const key = records.keys.get(token);
  if (key) {
    const center = withId(records.centers, key.center_id);
    if (!center || !keyWorks(key, records.now())) return undefined;
    return keyIdentity(key, center);
  }
  const session = records.sessions.get(token);
  if (!session || session.expires_at <= records.now()) return undefined;
  const user = withId(records.users, session.user_id);
  if (!user?.active) return undefined;
  const centers = records.centers
    .filter(({ id, active }) => active && user.center_ids.includes(id))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return { user, centers };
};

export const identify = (records: Records, token: string) => {
  const identity = identityOf(records, token);
  const key = records.keys.get(token);
  if (!identity && key) {
    throw new Refusal('unauthorized', 'This key is unknown, expired or revoked');
  }
  if (!identity) throw new Refusal('unauthorized', 'Your session has ended. Sign in again');
  if (key) key.last_used_at = records.now();
  return identity;
};

export const openSession = (records: Records, user_id: string): Session => {
  const token = records.newId();
  const expires_at = instantAt(Date.parse(records.now()) + 7 * DAY);
  records.sessions.set(token, { user_id, expires_at });
  return { token, expires_at, ...identify(records, token) };
};

/** The people to pick from at sign-in. There is no mail, so a person's address serves as the grant. */
export const signInChoices = ({ users, centers }: Records) =>
  users.map(({ external_subject, name, role, center_ids }) => {
    const places = center_ids.map((id) => withId(centers, id)?.name);
    return { grant: external_subject, name, job: `${ROLE_NAMES[role]} · ${places.join(', ')}` };
  });

export const redeemGrant = (records: Records, grant: string) => {
  const user = records.users.find((each) => each.external_subject === grant);
  if (!user?.active) throw new Refusal('unauthorized', 'Sign-in failed, try again');
  return openSession(records, user.id);
};

export const parse = <Output>(schema: ZodType<Output>, input: unknown) => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw refusalFromZod(result.error);
};

/** Checks the caller's permission, then parses the call's input. */
export const inputFor = <Output>(
  { caller }: { caller: Identity },
  permission: Permission,
  schema: ZodType<Output>,
  input: unknown,
) => {
  requirePermission(caller.user.role, permission);
  return parse(schema, input);
};
