import type { ApiKey, Center, Identity } from './model.ts';
import { Refusal } from './refusal.ts';
import type { KeyAccess, Role } from './roles.ts';
import { DAY, instantAt, msBetween, type Instant } from './time.ts';

/** A key may do no more than this role. `requireKeyAccess` narrows it further. */
export const keyRole = (access: KeyAccess): Role =>
  access === 'read' || access === 'traffic' ? 'traffic' : 'operations';

const KEY_LIFE = 365 * DAY;
const EXPIRY_WARNING = 30 * DAY;

export const issuedKey = (
  fields: Pick<ApiKey, 'id' | 'center_id' | 'name' | 'access'>,
  now: Instant,
): ApiKey => ({
  ...fields,
  created_at: now,
  expires_at: instantAt(Date.parse(now) + KEY_LIFE),
  last_used_at: null,
  revoked_at: null,
});

export const keyState = ({ revoked_at, expires_at }: ApiKey, now: Instant) => {
  if (revoked_at) return 'revoked';
  if (expires_at <= now) return 'expired';
  return msBetween(now, expires_at) <= EXPIRY_WARNING ? 'expiring' : 'active';
};

export const keyWorks = (key: ApiKey, now: Instant) =>
  ['active', 'expiring'].includes(keyState(key, now));

/** A key acts as a user of its own id and name, who has no address. */
export const keyIdentity = ({ id, name, access, expires_at }: ApiKey, center: Center): Identity => {
  const centers = center.active ? [center] : [];
  const center_ids = centers.map((each) => each.id);
  return {
    user: { id, external_subject: '', name, role: keyRole(access), active: true, center_ids },
    centers,
    key: { access, expires_at },
  };
};

/** Logged as a user, because released apps crash on a subject that they do not know. */
export const keyLogEntry = ({ center_id, name, access, expires_at, revoked_at }: ApiKey) => {
  const issued = { name, access, expires_at, active: true };
  const subject = { center_id, subject: 'user', subject_name: `key ${name}` } as const;
  return revoked_at
    ? ({
        ...subject,
        action: 'changed',
        before: issued,
        after: { ...issued, active: false },
      } as const)
    : ({ ...subject, action: 'added', before: null, after: issued } as const);
};

/** What a call does, as far as a key's access goes. `board` is a read that Board and Docks need. */
export type CallKind = 'board' | 'read' | 'write' | 'signOut';

const keyProblem = (access: KeyAccess, call: CallKind) => {
  if (call === 'board') return undefined;
  if (call === 'signOut') {
    return access === 'board' ? undefined : 'A key has no session to end. Revoke it in Admin';
  }
  if (access === 'board') return 'This key can only show Board and Docks';
  return access === 'read' && call === 'write' ? 'This key can only read' : undefined;
};

export const requireKeyAccess = ({ key }: Identity, call: CallKind) => {
  const problem = key && keyProblem(key.access, call);
  if (problem) throw new Refusal('forbidden', problem);
};

export const hasBoardKey = ({ key }: Identity) => key?.access === 'board';
