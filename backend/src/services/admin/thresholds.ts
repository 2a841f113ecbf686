import { limitFor, requireCenter, type Caller, type Threshold } from '@outgate/domain';
import { listThresholds, saveThresholds } from '../../repositories/thresholds.ts';
import { adminChange, changed, type AdminParts } from './adminChange.ts';

export const readThresholds = ({ pool }: AdminParts, caller: Caller, centerId: string) =>
  listThresholds(pool, requireCenter(caller, centerId).id);

export const setThreshold = (parts: AdminParts, caller: Caller, threshold: Threshold) =>
  adminChange(parts, caller, async ({ db, log }) => {
    const { center_id, status } = threshold;
    const current = await listThresholds(db, requireCenter(caller, center_id).id);
    const before = { ...threshold, max_minutes: limitFor(status, current) };
    await saveThresholds(db, [threshold]);
    log({ center_id, subject: 'threshold', subject_name: status, ...changed(before, threshold) });
    return threshold;
  });
