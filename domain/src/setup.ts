import {
  STARTER_EVENT_TYPES,
  isOtherEvent,
  isServerWritten,
  isUnitMove,
  startingRulesOf,
} from './eventKinds.ts';
import type { Dock, EventType, Instant, Threshold, YardSetup } from './model.ts';
import { invalidInput, Refusal, valueTaken } from './refusal.ts';
import { DEFAULT_THRESHOLDS } from './stages.ts';
import { OPEN_STATUSES } from './statuses.ts';

type Labelled = Pick<Dock, 'id' | 'label' | 'active' | 'deactivated_at'>;

const KEY_LENGTH = 40;

/** What labels are compared by: two that differ only in case or accents count as the same. */
const labelKey = (label: string) =>
  label
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .toUpperCase();

const standing = (active: boolean, since: Instant) => ({
  active,
  deactivated_at: active ? null : since,
});

const requireFreeLabel = (label: string, others: Labelled[]) => {
  const holder = others.find((other) => labelKey(other.label) === labelKey(label));
  if (!holder) return;
  throw valueTaken(
    'label',
    `${holder.label} already exists${holder.active ? '' : ', and can be restored'}`,
  );
};

const newLabels = (labels: string[], docks: Dock[]) => {
  const taken = new Set(docks.map(({ label }) => labelKey(label)));
  const fresh = labels.filter((label) => !taken.has(labelKey(label)) && taken.add(labelKey(label)));
  if (fresh.length > 0) return fresh;
  if (labels.length === 1) requireFreeLabel(labels.join(), docks);
  throw new Refusal('duplicate', 'All of these docks already exist');
};

/** The docks of a run that the center lacks. A run that would add nothing is refused. */
export const newDocks = (
  { center_id, labels, active = true }: { center_id: string; labels: string[]; active?: boolean },
  siblings: Dock[],
  now: Instant,
  newId: () => string,
): Dock[] =>
  newLabels(labels, siblings).map((label) => ({
    id: newId(),
    center_id,
    label,
    ...standing(active, now),
  }));

/** Renames, deactivates or restores a dock or an event type. `siblings` are the center's. */
export const relabelled = <Item extends Labelled>(
  item: Item,
  { label = item.label, active = item.active }: Partial<Pick<Labelled, 'label' | 'active'>>,
  siblings: Item[],
  now: Instant,
): Item => {
  const others = siblings.filter(({ id }) => id !== item.id);
  requireFreeLabel(label, others);
  return { ...item, label, ...standing(active, item.deactivated_at ?? now) };
};

/**
 * A departure always needs a photo. A note never does, so that any failed event can become one, and
 * nor does a unit's coming or going, which must never fail to sync.
 */
export const hasFixedPhotoRule = (typeKey: string) =>
  typeKey === 'departure' || typeKey === 'note' || isServerWritten(typeKey) || isUnitMove(typeKey);

/** The types whose labels a type may not take. A center's own may be named like a unit's move. */
const labelRivals = (types: EventType[], key = '') =>
  types.filter((type) => isUnitMove(type.key) === isUnitMove(key));

type FlagRules = Pick<EventType, 'raises_flag' | 'checklist'>;

/** Only an "other" type has either, so that a trip that goes to plan gains nothing to fill in. */
const withFlagRules = (
  type: EventType,
  { raises_flag = type.raises_flag, checklist = type.checklist }: Partial<FlagRules>,
): EventType => {
  if (!isOtherEvent(type.key)) {
    if (raises_flag) throw invalidInput({ raises_flag: `${type.label} cannot raise a flag` });
    if (checklist[0]) throw invalidInput({ checklist: `${type.label} cannot have a checklist` });
  }
  const keys = checklist.map(labelKey);
  const repeat = checklist.find((point, index) => keys.indexOf(labelKey(point)) < index);
  if (repeat) throw invalidInput({ checklist: `“${repeat}” is on the checklist twice` });
  return { ...type, raises_flag, checklist };
};

export const editedEventType = (
  type: EventType,
  edit: Partial<Pick<EventType, 'label' | 'active' | 'requires_photo'> & FlagRules>,
  siblings: EventType[],
  now: Instant,
): EventType => {
  if (type.is_system && edit.active === false) {
    throw invalidInput({ active: `${type.label} is a system type and cannot be deactivated` });
  }
  const edited = relabelled(withFlagRules(type, edit), edit, labelRivals(siblings, type.key), now);
  const { requires_photo = type.requires_photo } = edit;
  if (requires_photo === type.requires_photo) return edited;
  if (hasFixedPhotoRule(type.key)) {
    const rule = type.requires_photo ? 'always requires a photo' : 'cannot require a photo';
    throw invalidInput({ requires_photo: `${type.label} ${rule}` });
  }
  return { ...edited, requires_photo, photo_required_at: requires_photo ? now : null };
};

const keyFor = (label: string, taken: Set<string>) => {
  const words = labelKey(label)
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  const stem = words?.join('_').slice(0, KEY_LENGTH) ?? 'event';
  let key = stem;
  for (let copy = 2; taken.has(key); copy++) key = `${stem}_${copy}`;
  return key;
};

type CustomFields = Pick<EventType, 'center_id' | 'label' | 'requires_photo'> &
  Partial<Pick<EventType, 'key' | 'active'> & FlagRules>;

/** An event type of the center's own. */
export const customEventType = (
  { active = true, ...fields }: CustomFields,
  siblings: EventType[],
  now: Instant,
  newId: () => string,
): EventType => {
  requireFreeLabel(fields.label, labelRivals(siblings));
  const taken = new Set(siblings.map((type) => type.key));
  const key = fields.key ?? keyFor(fields.label, taken);
  if (taken.has(key)) throw valueTaken('key', `The key ${key} is already in use`);
  const type = {
    ...fields,
    id: newId(),
    key,
    is_system: false,
    photo_required_at: null,
    ...startingRulesOf(key),
    ...standing(active, now),
  };
  return withFlagRules(type, fields);
};

/** A threshold that is turned off keeps the minutes that it had. */
export const editedThreshold = (before: Threshold, max_minutes: number | null): Threshold => ({
  ...before,
  max_minutes,
  last_minutes: max_minutes === null ? (before.max_minutes ?? before.last_minutes) : null,
});

/** What every new center gets. */
export const starterSetup = (center_id: string, newId: () => string): Omit<YardSetup, 'docks'> => ({
  event_types: STARTER_EVENT_TYPES.map((type) => ({
    ...type,
    id: newId(),
    center_id,
    photo_required_at: null,
    active: true,
    deactivated_at: null,
  })),
  thresholds: OPEN_STATUSES.map((status) => ({
    center_id,
    status,
    max_minutes: DEFAULT_THRESHOLDS[status],
    last_minutes: null,
  })),
});
