import { editedThreshold, requireCenter, requireVisible, type Caller } from '@outgate/domain';
import type { ThresholdEdit } from '@outgate/domain/schemas';
import { listThresholds, saveThresholds } from '../../repositories/thresholds.ts';
import { adminChange, changed, type AdminDependencies } from './adminChange.ts';

export const readThresholds = ({ pool }: AdminDependencies, caller: Caller, centerId: string) =>
  listThresholds(pool, requireCenter(caller, centerId).id);

export const setThreshold = (deps: AdminDependencies, caller: Caller, edit: ThresholdEdit) =>
  adminChange(deps, caller, async ({ db, log }) => {
    const { center_id, status, max_minutes } = edit;
    const current = await listThresholds(db, requireCenter(caller, center_id).id);
    const found = current.find((each) => each.status === status);
    const before = requireVisible(caller, found, 'Threshold');
    const threshold = editedThreshold(before, max_minutes);
    await saveThresholds(db, [threshold]);
    log({ center_id, subject: 'threshold', subject_name: status, ...changed(before, threshold) });
    return threshold;
  });
