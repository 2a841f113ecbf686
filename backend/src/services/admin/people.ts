import { randomUUID } from 'node:crypto';
import {
  editedPerson,
  joinedPerson,
  Refusal,
  requireCenter,
  requireRightToEdit,
  requireSupervision,
  requireSupervisorKept,
  type Caller,
  type PersonEdit,
  type User,
} from '@outgate/domain';
import type { NewUser } from '@outgate/domain/schemas';
import type { Db } from '../../database/pool.ts';
import { publishAccessChange } from '../../live/publish.ts';
import { deleteSessionsOf } from '../../repositories/sessions.ts';
import { deleteCodesFor, deleteGrantsOf, spendCodesOf } from '../../repositories/signIn.ts';
import { findUser, findUserByAddress, listUsers, saveUser } from '../../repositories/users.ts';
import {
  added,
  adminChange,
  changed,
  managesAny,
  type AdminChange,
  type AdminDependencies,
  type Author,
} from './adminChange.ts';

const about = ({ name }: User, center_id: string) =>
  ({ center_id, subject: 'user', subject_name: name, before: null, after: null }) as const;

const requirePerson = async (db: Db, author: Author, id: string) => {
  const person = await findUser(db, id);
  if (person && managesAny(author, person.center_ids)) return person;
  throw new Refusal('not_found', 'Person not found');
};

/** Logs the change in every center that the person joins, stays in or leaves. */
const store = async ({ db, log }: AdminChange, before: User | undefined, after: User) => {
  await saveUser(db, after);
  for (const id of new Set([...(before?.center_ids ?? []), ...after.center_ids])) {
    const what = before?.center_ids.includes(id) ? changed(before, after) : added(after);
    log({ ...about(after, id), ...what });
  }
  await publishAccessChange(db, [after.id]);
};

/** Also cancels pending codes and grants, or a lost phone could finish signing in. */
const signOutEverywhere = async (db: Db, userId: string) => {
  await spendCodesOf(db, userId);
  await deleteGrantsOf(db, userId);
  await deleteSessionsOf(db, userId);
  await publishAccessChange(db, [userId]);
};

export const readUsers = ({ pool }: AdminDependencies, caller: Caller, centerId: string) =>
  listUsers(pool, requireCenter(caller, centerId).id);

/** `joined` holds the ids of the centers that are new to the person: none, on a repeat. */
export const addUser = (deps: AdminDependencies, author: Author, fields: NewUser) =>
  adminChange(deps, author, async (change) => {
    if (author) for (const id of fields.center_ids) requireCenter(author, id);
    const before = await findUserByAddress(change.db, fields.external_subject);
    const user = joinedPerson(before ?? { id: randomUUID(), active: true, ...fields }, fields);
    await store(change, before, user);
    return { user, joined: user.center_ids.filter((id) => !before?.center_ids.includes(id)) };
  });

export const editUser = (deps: AdminDependencies, author: Author, id: string, edit: PersonEdit) =>
  adminChange(deps, author, async (change) => {
    const { db } = change;
    const before = await requirePerson(db, author, id);
    const user = editedPerson(before, edit);
    if (author) requireRightToEdit(author.user, before, user);
    requireSupervisorKept(before, user, await listUsers(db, ...before.center_ids));
    await store(change, before, user);
    if (!user.active) await signOutEverywhere(db, id);
    return user;
  });

export const endSessions = (deps: AdminDependencies, author: Author, id: string) =>
  adminChange(deps, author, async ({ db, log }) => {
    const person = await requirePerson(db, author, id);
    if (author) requireSupervision(author.user, person);
    await signOutEverywhere(db, id);
    for (const center of person.center_ids) {
      log({ ...about(person, center), action: 'sessions_ended' });
    }
  });

export const clearSignInLimits = (deps: AdminDependencies, author: Author, id: string) =>
  adminChange(deps, author, async ({ db, log }) => {
    const person = await requirePerson(db, author, id);
    if (author) requireSupervision(author.user, person);
    await deleteCodesFor(db, person.external_subject);
    for (const center of person.center_ids) {
      log({ ...about(person, center), action: 'sign_in_limits_cleared' });
    }
  });
