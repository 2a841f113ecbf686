import type { User } from './model.ts';
import { Refusal } from './refusal.ts';
import { ROLE_NAMES } from './roles.ts';

/** A work email as it identifies a person. */
export const tidyEmail = (text: string) => text.trim().toLowerCase();

type Placed = Pick<User, 'center_ids'>;

export interface PersonEdit extends Partial<Omit<User, 'id' | 'external_subject'>> {
  /** Unlike `center_ids`, these two cannot undo what someone else has just changed. */
  add_center_ids?: string[];
  remove_center_ids?: string[];
}

const without = (ids: string[], others: string[]) => ids.filter((id) => !others.includes(id));

/** A change to a person applies in all their centers, so it takes a supervisor of them all. */
export const supervisesAllOf = (supervisor: Placed, person: Placed) =>
  without(person.center_ids, supervisor.center_ids).length === 0;

export const requireSupervision = (supervisor: Placed, person: User) => {
  if (supervisesAllOf(supervisor, person)) return;
  throw new Refusal(
    'forbidden',
    `${person.name} also works in a center that you do not supervise, so you can only remove them from yours`,
  );
};

export const editedPerson = (person: User, edit: PersonEdit): User => {
  const { add_center_ids = [], remove_center_ids = [], ...fields } = edit;
  const centers = new Set([...(edit.center_ids ?? person.center_ids), ...add_center_ids]);
  return { ...person, ...fields, center_ids: without([...centers], remove_center_ids).sort() };
};

/** The edit that turns one list of centers into another, and leaves all other centers alone. */
export const centerChanges = (before: string[], after: string[]): PersonEdit => ({
  add_center_ids: without(after, before),
  remove_center_ids: without(before, after),
});

/**
 * Adding an address that is already known gives that person more centers. It changes their role
 * only if they have no center, since a role applies in all of them.
 */
export const joinedPerson = (person: User, asked: Pick<User, 'role' | 'center_ids'>): User => {
  if (asked.role !== person.role && person.center_ids.length > 0) {
    const role = `${person.external_subject} already has the ${ROLE_NAMES[person.role]} role`;
    throw new Refusal('conflict', role, { role });
  }
  return editedPerson(person, { role: asked.role, add_center_ids: asked.center_ids });
};

/** A supervisor may always move a person in or out of their own centers, and never another's. */
export const requireRightToEdit = (supervisor: Placed, before: User, after: User) => {
  const joinedOrLeft = [
    ...without(after.center_ids, before.center_ids),
    ...without(before.center_ids, after.center_ids),
  ];
  if (!supervisesAllOf(supervisor, { center_ids: joinedOrLeft })) {
    throw new Refusal('forbidden', 'You can only add or remove centers that you supervise');
  }
  if (before.name !== after.name || before.role !== after.role || before.active !== after.active) {
    requireSupervision(supervisor, before);
  }
};

export const isActiveSupervisor = ({ active, role }: User) => active && role === 'supervisor';

const centersLedBy = (person: User) => (isActiveSupervisor(person) ? person.center_ids : []);

/** `staff` is everyone in the person's centers. */
export const requireSupervisorKept = (before: User, after: User, staff: User[]) => {
  const stillLed = [after, ...staff.filter(({ id }) => id !== before.id)].flatMap(centersLedBy);
  if (without(centersLedBy(before), stillLed).length === 0) return;
  throw new Refusal(
    'conflict',
    `A center needs an active supervisor, and ${before.name} is the last. Add another first`,
  );
};
