import { Refusal } from './refusal.ts';

export const ROLES = ['traffic', 'operations', 'supervisor'] as const;

export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  traffic: 'Traffic',
  operations: 'Operations',
  supervisor: 'Supervisor',
};

/** What a key has in the place of a role. */
export const KEY_ACCESSES = ['read', 'traffic', 'operations', 'board'] as const;

export type KeyAccess = (typeof KEY_ACCESSES)[number];

/** The role that has each permission. Supervisors have them all. */
const PERMISSIONS = {
  planTrips: { role: 'traffic', refusal: 'Only Traffic can create, edit or cancel trips' },
  bill: { role: 'traffic', refusal: 'Only Traffic can record billing' },
  clearFlags: { role: 'traffic', refusal: 'Only Traffic and supervisors can clear a flag' },
  workGate: { role: 'operations', refusal: 'Only Operations can record this event' },
  readReports: { role: 'traffic', refusal: 'Only Traffic and supervisors can read reports' },
  administer: { role: 'supervisor', refusal: 'Only a supervisor can do this' },
} as const satisfies Record<string, { role: Role; refusal: string }>;

export type Permission = keyof typeof PERMISSIONS;

export const can = (role: Role, permission: Permission) =>
  role === 'supervisor' || role === PERMISSIONS[permission].role;

export const requirePermission = (role: Role, permission: Permission) => {
  if (!can(role, permission)) throw new Refusal('forbidden', PERMISSIONS[permission].refusal);
};
