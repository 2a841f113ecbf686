import {
  DEFAULT_FREE_MINUTES,
  ROLE_NAMES,
  starterSetup,
  type Center,
  type Dock,
  type Role,
  type User,
} from '@outgate/domain';
import { copyOf, inCenter, type Records } from './records.ts';

/** Adds centers, docks and people directly, for tests and the sample yard. */
export const createFixtures = (records: Records) => ({
  /** A center with the starter event types and default thresholds. The first is Monterrey. */
  addCenter: (fields: Partial<Center> = {}): Center => {
    const number = records.centers.length + 1;
    const center = {
      id: records.newId(),
      code: number === 1 ? 'MTY' : `DC${number}`,
      name: number === 1 ? 'Monterrey' : `Center ${number}`,
      timezone: 'America/Monterrey',
      free_minutes: DEFAULT_FREE_MINUTES,
      active: true,
      ...fields,
    };
    const { event_types, thresholds } = starterSetup(center.id, records.newId);
    records.centers.push(center);
    records.event_types.push(...event_types);
    records.thresholds.push(...thresholds);
    return copyOf(center);
  },

  /** Left unnamed, a center's docks are D1, D2 and so on. */
  addDock: ({ id: center_id }: Pick<Center, 'id'>, label?: string): Dock => {
    label ??= `D${inCenter(records.docks, center_id).length + 1}`;
    const dock = { id: records.newId(), center_id, label, active: true, deactivated_at: null };
    records.docks.push(dock);
    return copyOf(dock);
  },

  addPerson: (role: Role, centers: Center | Center[], fields: Partial<User> = {}): User => {
    const number = records.users.length + 1;
    const user = {
      id: records.newId(),
      external_subject: `${role}${number}@example.com`,
      name: `${ROLE_NAMES[role]} ${number}`,
      role,
      center_ids: [centers].flat().map(({ id }) => id),
      active: true,
      ...fields,
    };
    records.users.push(user);
    return copyOf(user);
  },
});
