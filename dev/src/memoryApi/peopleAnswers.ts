import { ROLE_NAMES, Refusal, requireDuty, type AdminLogEntry, type User } from '@outgate/domain';
import { newUserSchema, userEditSchema } from '@outgate/domain/schemas';
import { requireCenter } from './access.ts';
import { adminInput, amend, logChange } from './adminChange.ts';
import type { Answers, Asking } from './answers.ts';
import { staffOf, withId, type Records } from './records.ts';

const colleague = ({ records, caller }: Asking, userId: string) => {
  requireDuty(caller.user.role, 'administer');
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

const supervises = (user: User, centerId: string) =>
  user.active && user.role === 'supervisor' && user.center_ids.includes(centerId);

const requireSupervisorsKept = (records: Records, before: User, after: User) => {
  for (const { id, name } of records.centers) {
    const staff = [after, ...records.users.filter((user) => user !== before)];
    if (supervises(before, id) && !staff.some((user) => supervises(user, id))) {
      throw new Refusal('conflict', `${name} must keep one active supervisor`);
    }
  }
};

export const endSessions = ({ sessions }: Records, userId?: string) => {
  for (const [token, { user_id }] of sessions) {
    if (!userId || userId === user_id) sessions.delete(token);
  }
};

export const peopleAnswers = {
  me: ({ caller }) => caller,

  closeSession: ({ records, token }) => void records.sessions.delete(token),

  users({ records, caller }, centerId) {
    requireDuty(caller.user.role, 'administer');
    const staff = staffOf(records, requireCenter(caller, centerId).id);
    return staff.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  },

  addUser(asking, input) {
    const { records, caller } = asking;
    const person = adminInput(asking, newUserSchema, input);
    for (const id of person.center_ids) requireCenter(caller, id);
    const known = records.users.find((user) => user.external_subject === person.external_subject);
    if (known && known.role !== person.role) {
      const message = `${known.name} already has the role ${ROLE_NAMES[known.role]}`;
      throw new Refusal('conflict', message, { role: message });
    }
    const user = known ?? { id: records.newId(), ...person, active: true };
    if (!known) records.users.push(user);
    user.center_ids = [...new Set([...user.center_ids, ...person.center_ids])];
    logAbout(asking, { ...user, center_ids: person.center_ids }, 'added', { after: user });
    return user;
  },

  editUser(asking, userId, input) {
    const edit = adminInput(asking, userEditSchema, input);
    const user = colleague(asking, userId);
    const after = { ...user, ...edit };
    const isPersonal = (['name', 'role', 'active'] as const).some(
      (key) => user[key] !== after[key],
    );
    for (const id of [...user.center_ids, ...after.center_ids]) {
      const joinsOrLeaves = user.center_ids.includes(id) !== after.center_ids.includes(id);
      if (isPersonal || joinsOrLeaves) requireCenter(asking.caller, id);
    }
    requireSupervisorsKept(asking.records, user, after);
    logAbout(asking, after, 'changed', amend(user, edit));
    return user;
  },

  endSessions(asking, userId) {
    logAbout(asking, colleague(asking, userId), 'sessions_ended');
    endSessions(asking.records, userId);
  },

  // Sign-in here has no codes to limit, so only the log hears of this.
  clearSignInLimits: (asking, userId) =>
    logAbout(asking, colleague(asking, userId), 'sign_in_limits_cleared'),
} satisfies Partial<Answers>;
