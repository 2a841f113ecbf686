import {
  editedPerson,
  joinedPerson,
  Refusal,
  requireCenter,
  requirePermission,
  requireRightToEdit,
  requireSupervision,
  requireSupervisorKept,
  timeZoneTablesOf,
  type AdminLogEntry,
  type User,
} from '@outgate/domain';
import { newUserSchema, userEditSchema } from '@outgate/domain/schemas';
import { inputFor } from './access.ts';
import { amend, logChange } from './adminChange.ts';
import type { Handlers, CallContext } from './handlers.ts';
import { revoke } from './keyHandlers.ts';
import { staffOf, withId, type Records } from './records.ts';

const colleague = ({ records, caller }: CallContext, userId: string) => {
  requirePermission(caller.user.role, 'administer');
  const user = withId(records.users, userId);
  if (user?.center_ids.some((id) => withId(caller.centers, id))) return user;
  throw new Refusal('not_found', 'Person not found');
};

const logAbout = (
  context: CallContext,
  user: User,
  action: AdminLogEntry['action'],
  change: { before?: User; after?: User } = {},
) => {
  for (const center_id of new Set([...user.center_ids, ...(change.before?.center_ids ?? [])])) {
    logChange(context, { center_id, subject: 'user', subject_name: user.name }, action, change);
  }
};

const subordinate = (context: CallContext, userId: string) => {
  const user = colleague(context, userId);
  requireSupervision(context.caller.user, user);
  return user;
};

export const endSessions = ({ sessions }: Records, userId?: string) => {
  for (const [token, { user_id }] of sessions) {
    if (!userId || userId === user_id) sessions.delete(token);
  }
};

export const peopleHandlers = {
  me: ({ caller }) => caller,

  timeZones: ({ records, caller }) => timeZoneTablesOf(caller.centers, records.now()),

  closeSession(context) {
    const { records, caller, token } = context;
    if (caller.key) revoke(context, caller.user.id);
    else records.sessions.delete(token);
  },

  users({ records, caller }, centerId) {
    requirePermission(caller.user.role, 'administer');
    const staff = staffOf(records, requireCenter(caller, centerId).id);
    return staff.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  },

  addUser(context, input) {
    const { records, caller } = context;
    const person = inputFor(context, 'administer', newUserSchema, input);
    for (const id of person.center_ids) requireCenter(caller, id);
    const known = records.users.find((user) => user.external_subject === person.external_subject);
    const user: User = known ?? { active: true, ...person, id: records.newId(), center_ids: [] };
    const { before } = amend(user, joinedPerson(user, person));
    if (!known) records.users.push(user);
    const joined = user.center_ids.filter((id) => !before.center_ids.includes(id));
    logAbout(context, { ...user, center_ids: joined }, 'added', { after: user });
    logAbout(context, before, 'changed', { before, after: user });
    const added = joined.length > 0;
    return { ...user, added, invited: added && user.active };
  },

  editUser(context, userId, input) {
    const edit = inputFor(context, 'administer', userEditSchema, input);
    const user = colleague(context, userId);
    const after = editedPerson(user, edit);
    requireRightToEdit(context.caller.user, user, after);
    requireSupervisorKept(user, after, context.records.users);
    logAbout(context, after, 'changed', amend(user, after));
    if (!user.active) endSessions(context.records, userId);
    return user;
  },

  endSessions(context, userId) {
    logAbout(context, subordinate(context, userId), 'sessions_ended');
    endSessions(context.records, userId);
  },

  // Sign-in here has no codes to limit, so this only writes to the log.
  clearSignInLimits: (context, userId) =>
    logAbout(context, subordinate(context, userId), 'sign_in_limits_cleared'),
} satisfies Partial<Handlers>;
