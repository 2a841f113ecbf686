import { supervisesAllOf, type User } from '@outgate/domain';
import type { IconName } from '../../components/Icon';
import type { Yard } from '../../data/cache/useYard';

/** Something a supervisor can do about a person's access, with its labels and messages. */
export interface AccessStep {
  title: string;
  detail: string;
  icon: IconName;
  danger?: boolean;
  /** Afterwards the person is no longer one of this center's. */
  removes?: boolean;
  consequence: string;
  confirmLabel: string;
  done: string;
  run: () => Promise<unknown>;
}

/** The access actions that this supervisor may take on this person. */
export const accessSteps = ({ api, center, user }: Yard, person: User): AccessStep[] => {
  const { id, name } = person;

  const clearLimits: AccessStep = {
    title: 'Clear sign-in limits',
    detail: 'After too many codes or wrong tries',
    icon: 'key-outline',
    consequence: `${name} can then ask for a new code at once.`,
    confirmLabel: 'Clear limits',
    done: 'Sign-in limits cleared',
    run: () => api.clearSignInLimits(id),
  };
  const endSessions: AccessStep = {
    title: 'End all sessions',
    detail: 'For a lost phone',
    icon: 'phone-portrait-outline',
    consequence: `${name} is signed out everywhere and can sign in again. Events waiting on a phone are kept until then.`,
    confirmLabel: 'End sessions',
    done: 'Sessions ended',
    run: () => api.endSessions(id),
  };
  const remove: AccessStep = {
    title: `Remove from ${center.name}`,
    detail: 'Any other centers stay',
    icon: 'person-remove-outline',
    danger: true,
    removes: true,
    consequence: `${name} loses access to ${center.name}. What they recorded stays.`,
    confirmLabel: 'Remove',
    done: `${name} removed`,
    run: () => api.editUser(id, { remove_center_ids: [center.id] }),
  };
  const deactivate: AccessStep = {
    title: 'Deactivate this person',
    detail: 'In every center',
    icon: 'ban-outline',
    danger: true,
    consequence: `${name} is signed out, and cannot sign in until restored. What they recorded stays.`,
    confirmLabel: 'Deactivate',
    done: `${name} deactivated`,
    run: () => api.editUser(id, { active: false }),
  };
  const restore: AccessStep = {
    title: 'Restore this person',
    detail: 'Lets them sign in again',
    icon: 'arrow-undo-outline',
    consequence: `${name} can sign in again, with the same role and centers.`,
    confirmLabel: 'Restore',
    done: `${name} restored`,
    run: () => api.editUser(id, { active: true }),
  };

  if (!supervisesAllOf(user, person)) return [remove];
  return person.active ? [clearLimits, endSessions, remove, deactivate] : [restore, remove];
};
