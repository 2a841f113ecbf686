import {
  naturalOrder,
  minutesText,
  ROLE_NAMES,
  STATUS_NAMES,
  type AdminLogEntry,
  type Center,
  type Instant,
} from '@outgate/domain';
import { abridged } from './dockRun';
import { ACCESS_NAMES } from './keyAccess';

export type LogSubject = AdminLogEntry['subject'] | 'key';

/** One admin change, in words. */
export interface LogLine {
  id: string;
  subject: LogSubject;
  title: string;
  author: string;
  made_at: Instant;
  /** `from` is missing where there was nothing before. */
  details: { label: string; from?: string; to: string }[];
}

type Wording = (value: unknown, centers: Center[]) => string;

const namedIn = (names: Record<string, string>) => (value: unknown) =>
  names[String(value)] ?? String(value);

const minutes: Wording = (value) => (typeof value === 'number' ? minutesText(value) : 'Never');

const itemsIn = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

const centerNames: Wording = (value, centers) =>
  itemsIn(value)
    .map((id) => centers.find((center) => center.id === id)?.name ?? 'another center')
    .sort()
    .join(', ') || 'None';

/** The fields that a supervisor cares about. The log also holds ids and time stamps. */
const FIELDS: [name: string, label: string, word: Wording][] = [
  ['name', 'Name', String],
  ['label', 'Label', String],
  ['external_subject', 'Email', String],
  ['role', 'Role', namedIn(ROLE_NAMES)],
  ['access', 'Access', namedIn(ACCESS_NAMES)],
  ['center_ids', 'Centers', centerNames],
  ['requires_photo', 'Photo', (value) => (value ? 'Required' : 'Optional')],
  ['raises_flag', 'Raises a flag', (value) => (value ? 'Yes' : 'No')],
  ['checklist', 'Checklist', (value) => itemsIn(value).join(', ') || 'None'],
  ['max_minutes', 'Late after', minutes],
  ['timezone', 'Time zone', String],
  ['free_minutes', 'Free time', minutes],
  ['active', 'State', (value) => (value ? 'Active' : 'Deactivated')],
];

/** For a newly added record, the title already shows these. */
const FIELDS_IN_TITLE = ['name', 'label', 'active'];

/** A key is logged as a user who has an `access`. */
const isAboutKey = ({ after }: AdminLogEntry) => after?.access !== undefined;

const detailsOf = ({ before, after }: AdminLogEntry, centers: Center[]): LogLine['details'] =>
  FIELDS.flatMap(([name, label, word]) => {
    if (!after || !(name in after) || (!before && FIELDS_IN_TITLE.includes(name))) return [];
    const to = word(after[name], centers);
    const from = before ? word(before[name], centers) : undefined;
    return from === to ? [] : [{ label, from, to }];
  });

const SUBJECTS: Record<AdminLogEntry['subject'], (name: string) => string> = {
  center: (name) => `center ${name}`,
  dock: (name) => `dock ${name}`,
  event_type: (name) => `event type ${name}`,
  threshold: (status) => `the ${namedIn(STATUS_NAMES)(status)} threshold`,
  user: (name) => name,
};

const verbOf = ({ action, before, after, center_id }: AdminLogEntry): string => {
  if (action === 'added') return 'Added';
  if (action === 'sessions_ended') return 'Ended all sessions of';
  if (action === 'sign_in_limits_cleared') return 'Cleared the sign-in limits of';
  if (after?.center_ids && !itemsIn(after.center_ids).includes(center_id)) return 'Removed';
  if (before?.active !== after?.active) return after?.active ? 'Restored' : 'Deactivated';
  return 'Changed';
};

const lineOf = (entry: AdminLogEntry, centers: Center[]): LogLine => {
  const revoked = isAboutKey(entry) && entry.action === 'changed';
  return {
    id: entry.id,
    subject: isAboutKey(entry) ? 'key' : entry.subject,
    title: `${revoked ? 'Revoked' : verbOf(entry)} ${SUBJECTS[entry.subject](entry.subject_name)}`,
    author: entry.made_by_name ?? 'The operator',
    made_at: entry.made_at,
    details: revoked ? [] : detailsOf(entry, centers),
  };
};

/** The log in words. Docks that were added as one run make one line. */
export const logLines = (entries: AdminLogEntry[], centers: Center[]): LogLine[] => {
  const changes = new Map<string, { entry: AdminLogEntry; names: string[] }>();
  for (const entry of entries) {
    const key = entry.subject === 'dock' && entry.action === 'added' ? entry.made_at : entry.id;
    const change = changes.get(key) ?? { entry, names: [] };
    change.names.push(entry.subject_name);
    changes.set(key, change);
  }

  return [...changes.values()].map(({ entry, names }) => {
    const line = lineOf(entry, centers);
    if (names.length === 1) return line;
    const details = [{ label: 'Labels', to: abridged(names.sort(naturalOrder)) }];
    return { ...line, title: `Added ${names.length} docks`, details };
  });
};
