import { randomUUID } from 'node:crypto';
import {
  DEFAULT_FREE_MINUTES,
  DEFAULT_THRESHOLDS,
  OPEN_STATUSES,
  Refusal,
  STARTER_EVENT_TYPES,
  type Center,
} from '@outgate/domain';
import { findCenter, findCenterByCode, saveCenter } from '../../repositories/centers.ts';
import { saveEventTypes } from '../../repositories/eventTypes.ts';
import { announceAccessChange } from '../../repositories/notices.ts';
import { saveThresholds } from '../../repositories/thresholds.ts';
import { listUsers } from '../../repositories/users.ts';
import { requireVisible } from '../access.ts';
import { added, adminChange, changed, OPERATOR } from './adminChange.ts';
import type { AdminParts, Author } from './adminChange.ts';

export type NewCenter = Pick<Center, 'code' | 'name' | 'timezone'> & { free_minutes?: number };

const about = ({ id, name }: Center) =>
  ({ center_id: id, subject: 'center', subject_name: name }) as const;

const starterEventTypes = (center_id: string) =>
  STARTER_EVENT_TYPES.map((type) => ({
    ...type,
    id: randomUUID(),
    center_id,
    photo_required_at: null,
    active: true,
    deactivated_at: null,
  }));

const defaultThresholds = (center_id: string) =>
  OPEN_STATUSES.map((status) => ({ center_id, status, max_minutes: DEFAULT_THRESHOLDS[status] }));

export const addCenter = (
  parts: AdminParts,
  { free_minutes = DEFAULT_FREE_MINUTES, ...fields }: NewCenter,
) =>
  adminChange(parts, OPERATOR, async ({ db, log }) => {
    if (await findCenterByCode(db, fields.code)) {
      throw new Refusal('duplicate', `There is already a center with the code ${fields.code}`);
    }
    const center: Center = { id: randomUUID(), ...fields, free_minutes, active: true };
    await saveCenter(db, center);
    await saveEventTypes(db, starterEventTypes(center.id));
    await saveThresholds(db, defaultThresholds(center.id));
    log({ ...about(center), ...added(center) });
    return center;
  });

export const editCenter = (
  parts: AdminParts,
  author: Author,
  id: string,
  edit: Partial<Omit<Center, 'id' | 'code'>>,
) =>
  adminChange(parts, author, async ({ db, log }) => {
    if (author) requireVisible(author, { center_id: id }, 'Center');
    const before = await findCenter(db, id);
    if (!before) throw new Refusal('not_found', 'Center not found');
    const center = { ...before, ...edit };
    await saveCenter(db, center);
    log({ ...about(center), ...changed(before, center) });
    if (center.active !== before.active) {
      const staff = await listUsers(db, id);
      await announceAccessChange(
        db,
        staff.map((person) => person.id),
      );
    }
    return center;
  });
