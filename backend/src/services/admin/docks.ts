import { randomUUID } from 'node:crypto';
import { newDockLabels, relabelled } from '@outgate/domain';
import type { DockEdit, DockRun } from '@outgate/domain/schemas';
import { findDock, listDocks, relabelTripsAt, saveDocks } from '../../repositories/docks.ts';
import { sendTripNotices } from '../../repositories/tripNotices.ts';
import { requireCenter, requireVisible, type Caller } from '../access.ts';
import { added, adminChange, changed, type AdminParts } from './adminChange.ts';
import type { Author } from './author.ts';

export const readDocks = ({ pool }: AdminParts, caller: Caller, centerId: string) =>
  listDocks(pool, requireCenter(caller, centerId).id);

/** Adds the docks that the center lacks, and returns those. */
export const addDocks = (parts: AdminParts, author: Author, { center_id, labels }: DockRun) =>
  adminChange(parts, author, async ({ db, log }) => {
    if (author) requireCenter(author, center_id);
    const docks = newDockLabels(labels, await listDocks(db, center_id)).map((label) => ({
      id: randomUUID(),
      center_id,
      label,
      active: true,
      deactivated_at: null,
    }));
    await saveDocks(db, docks);
    for (const dock of docks) {
      log({ center_id, subject: 'dock', subject_name: dock.label, ...added(dock) });
    }
    return docks;
  });

export const editDock = (parts: AdminParts, caller: Caller, id: string, edit: DockEdit) =>
  adminChange(parts, caller, async ({ db, now, log }) => {
    const before = requireVisible(caller, await findDock(db, id), 'Dock');
    const { center_id } = before;
    const dock = relabelled(before, edit, await listDocks(db, center_id), now);
    await saveDocks(db, [dock]);
    await sendTripNotices(db, await relabelTripsAt(db, dock));
    log({ center_id, subject: 'dock', subject_name: dock.label, ...changed(before, dock) });
    return dock;
  });
