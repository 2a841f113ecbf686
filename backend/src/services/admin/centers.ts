import { randomUUID } from 'node:crypto';
import {
  DEFAULT_FREE_MINUTES,
  invalidInput,
  isActiveSupervisor,
  Refusal,
  starterSetup,
  type Center,
  type User,
} from '@outgate/domain';
import type { Db } from '../../database/pool.ts';
import { publishAccessChange } from '../../live/publish.ts';
import {
  findCenter,
  findCenterByCode,
  findTimeZone,
  saveCenter,
} from '../../repositories/centers.ts';
import { saveEventTypes } from '../../repositories/eventTypes.ts';
import { listKeys } from '../../repositories/keys.ts';
import { saveThresholds } from '../../repositories/thresholds.ts';
import { listUsers } from '../../repositories/users.ts';
import {
  added,
  adminChange,
  changed,
  managesAny,
  OPERATOR,
  type AdminDependencies,
  type Author,
} from './adminChange.ts';

export type NewCenter = Pick<Center, 'code' | 'name' | 'timezone'> & { free_minutes?: number };

const about = ({ id, name }: Center) =>
  ({ center_id: id, subject: 'center', subject_name: name }) as const;

const isKnownToIntl = (timeZone: string) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

/** Accepts only names like America/Monterrey: PostgreSQL reads CET as a fixed offset. */
const requireTimeZone = async (db: Db, name: string) => {
  const zone = await findTimeZone(db, name);
  if (zone && /\/|^UTC$/.test(zone) && isKnownToIntl(zone)) return zone;
  throw invalidInput({ timezone: 'Time zone must be a name like America/Monterrey' });
};

/** A center can lose its supervisors while deactivated. One with no people at all needs none yet. */
const requireSupervisor = ({ code }: Center, staff: User[]) => {
  if (staff.length === 0 || staff.some(isActiveSupervisor)) return;
  throw new Refusal(
    'conflict',
    `${code} has no active supervisor. Add one first, with add-user --role supervisor --center ${code}`,
  );
};

export const addCenter = (
  deps: AdminDependencies,
  { free_minutes = DEFAULT_FREE_MINUTES, ...fields }: NewCenter,
) =>
  adminChange(deps, OPERATOR, async ({ db, log }) => {
    if (await findCenterByCode(db, fields.code)) {
      throw new Refusal('duplicate', `There is already a center with the code ${fields.code}`);
    }
    const timezone = await requireTimeZone(db, fields.timezone);
    const center: Center = { id: randomUUID(), ...fields, timezone, free_minutes, active: true };
    const { event_types, thresholds } = starterSetup(center.id, randomUUID);
    await saveCenter(db, center);
    await saveEventTypes(db, event_types);
    await saveThresholds(db, thresholds);
    log({ ...about(center), ...added(center) });
    return center;
  });

export const editCenter = (
  deps: AdminDependencies,
  author: Author,
  id: string,
  edit: Partial<Omit<Center, 'id' | 'code'>>,
) =>
  adminChange(deps, author, async ({ db, log }) => {
    const before = await findCenter(db, id);
    if (!before || !managesAny(author, [id])) throw new Refusal('not_found', 'Center not found');
    const timezone = edit.timezone ? await requireTimeZone(db, edit.timezone) : before.timezone;
    const center = { ...before, ...edit, timezone };
    await saveCenter(db, center);
    log({ ...about(center), ...changed(before, center) });
    if (center.active !== before.active) {
      const staff = await listUsers(db, id);
      if (center.active) requireSupervisor(center, staff);
      await publishAccessChange(
        db,
        [...staff, ...(await listKeys(db, id))].map((caller) => caller.id),
      );
    }
    return center;
  });
