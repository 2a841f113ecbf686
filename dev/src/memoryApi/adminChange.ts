import type { AdminLogEntry } from '@outgate/domain';
import type { CallContext } from './handlers.ts';

type Subject = Pick<AdminLogEntry, 'center_id' | 'subject' | 'subject_name'>;

/** Writes a change in the log and tells open screens of it, unless it changed nothing. */
export const logChange = (
  { records, streams, caller }: CallContext,
  subject: Subject,
  action: AdminLogEntry['action'],
  { before, after }: { before?: object; after?: object } = {},
) => {
  if (action === 'changed' && JSON.stringify(before) === JSON.stringify(after)) return;
  records.adminLog.unshift({
    ...subject,
    id: String(records.adminLog.length + 1),
    made_at: records.now(),
    made_by_name: caller.user.name,
    action,
    before: before ? { ...before } : null,
    after: after ? { ...after } : null,
  });
  streams.publishSetup(subject.center_id);
};

/** Edits a record in place, and gives it as it was and as it is. */
export const amend = <Item extends object>(item: Item, edit: Partial<Item>) => ({
  before: { ...item },
  after: Object.assign(item, edit),
});
