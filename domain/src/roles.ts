import { isOtherEvent } from './eventTypes.ts';
import { Refusal } from './refusal.ts';
import { STEPS, statusesAccepting, type Step, type TripStatus } from './statuses.ts';

export const ROLES = ['traffic', 'operations', 'supervisor'] as const;

export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  traffic: 'Traffic',
  operations: 'Operations',
  supervisor: 'Supervisor',
};

/** The role that has each permission. Supervisors have them all. */
const PERMISSIONS = {
  planTrips: { role: 'traffic', refusal: 'Only Traffic can create, edit or cancel trips' },
  bill: { role: 'traffic', refusal: 'Only Traffic can record billing' },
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

const permissionToRecord = (typeKey: string): Permission =>
  typeKey === 'billing' ? 'bill' : 'workGate';

export const mayRecord = (role: Role, typeKey: string) =>
  isOtherEvent(typeKey) || can(role, permissionToRecord(typeKey));

export const requireRightToRecord = (role: Role, typeKey: string) => {
  if (!mayRecord(role, typeKey)) requirePermission(role, permissionToRecord(typeKey));
};

export type MoveKey = Step['key'] | 'dock_assigned';

const MOVES: MoveKey[] = [...STEPS.map((step) => step.key), 'dock_assigned'];

/** The events that would move a trip on and that this role may record, likeliest first. */
export const nextMoves = (role: Role, status: TripStatus) =>
  MOVES.filter((key) => statusesAccepting(key).includes(status) && mayRecord(role, key));
