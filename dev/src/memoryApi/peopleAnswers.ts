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
import type { Answers, Asking } from './answers.ts';
import { staffOf, withId, type Records } from './records.ts';

const colleague = ({ records, caller }: Asking, userId: string) => {
  requirePermission(caller.user.role, 'administer');
  const user = withId(records.users, userId);
  if (user?.center_ids.some((id) => withId(caller.centers, id))) return user;
  throw new Refusal('not_found', 'Person not found');
};

const logAbout = (
  asking: Asking,
  user: User,
  action: AdminLogEntry['action'],
  change: { before?: User; after?: User } = {},
) => {
  for (const center_id of new Set([...user.center_ids, ...(change.before?.center_ids ?? [])])) {
    logChange(asking, { center_id, subject: 'user', subject_name: user.name }, action, change);
  }
};

const subordinate = (asking: Asking, userId: string) => {
  const user = colleague(asking, userId);
  requireSupervision(asking.caller.user, user);
  return user;
};

export const endSessions = ({ sessions }: Records, userId?: string) => {
  for (const [token, { user_id }] of sessions) {
    if (!userId || userId === user_id) sessions.delete(token);
  }
};

export const peopleAnswers = {
  me: ({ caller }) => caller,

  timeZones: ({ records, caller }) => timeZoneTablesOf(caller.centers, records.now()),

  closeSession: ({ records, token }) => void records.sessions.delete(token),

  users({ records, caller }, centerId) {
    requirePermission(caller.user.role, 'administer');
    const staff = staffOf(records, requireCenter(caller, centerId).id);
    return staff.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  },

  addUser(asking, input) {
    const { records, caller } = asking;
    const person = inputFor(asking, 'administer', newUserSchema, input);
    for (const id of person.center_ids) requireCenter(caller, id);
    const known = records.users.find((user) => user.external_subject === person.external_subject);
    const user: User = known ?? { active: true, ...person, id: records.newId(), center_ids: [] };
    const { before } = amend(user, joinedPerson(user, person));
    if (!known) records.users.push(user);
    const joined = user.center_ids.filter((id) => !before.center_ids.includes(id));
    logAbout(asking, { ...user, center_ids: joined }, 'added', { after: user });
    logAbout(asking, before, 'changed', { before, after: user });
    const added = joined.length > 0;
    return { ...user, added, invited: added && user.active };
  },

  editUser(asking, userId, input) {
    const edit = inputFor(asking, 'administer', userEditSchema, input);
    const user = colleague(asking, userId);
    const after = editedPerson(user, edit);
    requireRightToEdit(asking.caller.user, user, after);
    requireSupervisorKept(user, after, asking.records.users);
    logAbout(asking, after, 'changed', amend(user, after));
    if (!user.active) endSessions(asking.records, userId);
    return user;
  },

  endSessions(asking, userId) {
    logAbout(asking, subordinate(asking, userId), 'sessions_ended');
    endSessions(asking.records, userId);
  },

  // Sign-in here has no codes to limit, so only the log hears of this.
  clearSignInLimits: (asking, userId) =>
    logAbout(asking, subordinate(asking, userId), 'sign_in_limits_cleared'),
} satisfies Partial<Answers>;
