import { randomUUID } from 'node:crypto';
import {
  newDocks,
  relabelled,
  requireCenter,
  requireVisible,
  type Caller,
  type Dock,
} from '@outgate/domain';
import type { DockEdit, DockRun } from '@outgate/domain/schemas';
import { publishTripChanges } from '../../live/publish.ts';
import { findDock, listDocks, relabelTripsAt, saveDocks } from '../../repositories/docks.ts';
import { added, adminChange, changed, type AdminDependencies, type Author } from './adminChange.ts';

const about = ({ center_id, label }: Dock) =>
  ({ center_id, subject: 'dock', subject_name: label }) as const;

export const readDocks = ({ pool }: AdminDependencies, caller: Caller, centerId: string) =>
  listDocks(pool, requireCenter(caller, centerId).id);

/** Adds the docks that the center lacks, and returns those. */
export const addDocks = (deps: AdminDependencies, author: Author, run: DockRun) =>
  adminChange(deps, author, async ({ db, now, log }) => {
    const { center_id } = run;
    if (author) requireCenter(author, center_id);
    const docks = newDocks(run, await listDocks(db, center_id), now, randomUUID);
    await saveDocks(db, docks);
    for (const dock of docks) log({ ...about(dock), ...added(dock) });
    return docks;
  });

export const editDock = (deps: AdminDependencies, caller: Caller, id: string, edit: DockEdit) =>
  adminChange(deps, caller, async ({ db, now, log }) => {
    const before = requireVisible(caller, await findDock(db, id), 'Dock');
    const dock = relabelled(before, edit, await listDocks(db, before.center_id), now);
    await saveDocks(db, [dock]);
    await publishTripChanges(db, await relabelTripsAt(db, dock));
    log({ ...about(dock), ...changed(before, dock) });
    return dock;
  });
