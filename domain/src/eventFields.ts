import { eventKind, isOtherEvent } from './eventKinds.ts';
import { LIMITS } from './limits.ts';
import type { Check, EventFields, EventType, TripEvent } from './model.ts';
import { moneyText } from './money.ts';
import type { FieldProblems } from './refusal.ts';
import { seenProblems, seenText } from './seenUnit.ts';
import { countOf, countText, textProblem } from './text.ts';
import { dayText } from './timeText.ts';

export type EventFieldName = keyof EventFields;

/** What was entered with an event, whether it is stored or still queued. */
export type EnteredFields = Partial<Pick<TripEvent, EventFieldName | 'dock_label' | 'billing'>>;

interface EventField<Value> {
  label: string;
  /** Its value where nothing was entered, as on every event that is older than the field. */
  empty: Value;
  /** What is said if it is required and empty, in place of "<label> is required". */
  missing?: string;
  problem?(value: NonNullable<Value>): string | undefined;
  /** How it reads on the timeline, in the Sync queue and in the PDF. Null if it is shown apart. */
  text(value: NonNullable<Value>, event: EnteredFields): string | null | undefined;
  /** How it reads once its event is kept as a note, if not as `text`. */
  noteText?(value: NonNullable<Value>, event: EnteredFields): string | null | undefined;
}

export const TOO_MANY_PHOTOS = `An event can have at most ${LIMITS.photosPerEvent} photos`;
export const TOO_MANY_POINTS = `A checklist can have at most ${LIMITS.checklistPoints} points`;
const TOO_FEW_PALLETS = 'Pallet count must be at least 1';

export const dockText = (label: string) => (/^dock\b/i.test(label) ? label : `Dock ${label}`);

/** The points that passed, or those that failed: `Floor, Roof`. */
export const pointsText = (checks: readonly Check[], passed: boolean) =>
  checks.flatMap((check) => (check.passed === passed ? check.item : [])).join(', ');

/** An event's own fields, in the order that they are checked and shown. */
export const EVENT_FIELDS: { [Name in EventFieldName]: EventField<EventFields[Name]> } = {
  dock_id: {
    label: 'Dock',
    empty: null,
    text: (_id, { dock_label }) => dock_label && dockText(dock_label),
    noteText: (_id, { dock_label }) => dock_label && `Dock: ${dock_label}`,
  },
  pallet_count: {
    label: 'Pallet count',
    empty: null,
    missing: TOO_FEW_PALLETS,
    problem: (count) => {
      if (count < 1) return TOO_FEW_PALLETS;
      if (count > LIMITS.pallets) return `Pallet count can be at most ${countText(LIMITS.pallets)}`;
      return Number.isInteger(count) ? undefined : 'Pallet count must be a whole number';
    },
    text: (count) => countOf(count, 'pallet'),
    noteText: (count) => `Pallets: ${countText(count)}`,
  },
  seal_no: {
    label: 'Seal number',
    empty: null,
    problem: (seal) => textProblem('Seal number', seal, LIMITS.nameLength),
    text: (seal) => `Seal ${seal}`,
  },
  seen: {
    label: 'Not as planned',
    empty: null,
    problem: (seen) => Object.values(seenProblems(seen))[0],
    text: seenText,
  },
  turned_away: { label: 'Turned away', empty: false, text: () => 'Turned away' },
  checks: {
    label: 'Checklist',
    empty: [],
    problem: (checks) => (checks.length > LIMITS.checklistPoints ? TOO_MANY_POINTS : undefined),
    text: (checks) => {
      const [failed, passed] = [pointsText(checks, false), pointsText(checks, true)];
      return [failed && `Failed: ${failed}`, passed && `OK: ${passed}`].filter(Boolean).join(' · ');
    },
  },
  raises_flag: { label: 'Flag this trip', empty: false, text: () => 'Flag raised' },
  photo_paths: {
    label: 'Photos',
    empty: [],
    missing: 'A photo is required',
    problem: (paths) => (paths.length > LIMITS.photosPerEvent ? TOO_MANY_PHOTOS : undefined),
    text: () => null,
  },
  note: {
    label: 'Note',
    empty: null,
    problem: (note) => textProblem('Note', note, LIMITS.noteLength),
    text: () => null,
  },
};

const allFields = () => Object.entries(EVENT_FIELDS) as [EventFieldName, EventField<unknown>][];

const isFilled = (value: unknown): value is NonNullable<unknown> => {
  if (Array.isArray(value)) return value.length > 0;
  return value && typeof value === 'object'
    ? Object.values(value).some(isFilled)
    : (value ?? '') !== '';
};

/** The fields in which something was entered. */
export const filledFields = (event: EnteredFields) =>
  allFields().flatMap(([name, field]) => {
    const value = event[name];
    return isFilled(value) && value !== field.empty ? [{ name, field, value }] : [];
  });

/** Every field, and nothing else. One that is not given, or not `wanted`, is empty. */
export const eventFieldsOf = (
  given: EnteredFields,
  wanted: (name: EventFieldName) => boolean = () => true,
) =>
  Object.fromEntries(
    allFields().map(([name, { empty }]) => [
      name,
      wanted(name) && isFilled(given[name]) ? given[name] : empty,
    ]),
  ) as EventFields;

export const isCommonField = (name: EventFieldName) => name === 'note' || name === 'photo_paths';

/** Whether a kind's form asks for a field. The API takes any field with any kind. */
export const takesField = (typeKey: string, name: EventFieldName) =>
  name === 'checks' || name === 'raises_flag'
    ? isOtherEvent(typeKey)
    : isCommonField(name) || !!eventKind(typeKey).fields?.[name];

/** What the checks need to know of an event's type. */
export type EventDemands = Pick<EventType, 'key' | 'requires_photo'>;

export const requiresField = ({ key, requires_photo }: EventDemands, name: EventFieldName) =>
  (name === 'photo_paths' && requires_photo) || eventKind(key).fields?.[name] === 'required';

/** What is wrong with an event's fields. The forms and the server both ask. */
export const eventFieldProblems = (type: EventDemands, fields: EventFields): FieldProblems =>
  Object.fromEntries(
    allFields().flatMap(([name, field]) => {
      const value = fields[name];
      const problem = isFilled(value)
        ? field.problem?.(value)
        : requiresField(type, name) && (field.missing ?? `${field.label} is required`);
      return problem ? [[name, problem]] : [];
    }),
  );

/** What was entered with an event, on one line: `22 pallets · Seal S-100`. */
export const eventSummaryText = ({ billing, ...event }: EnteredFields) =>
  [
    ...filledFields(event).map(({ field, value }) => field.text(value, event)),
    billing && moneyText(billing.amount_minor, billing.currency),
    billing && `${billing.document_no} of ${dayText(billing.document_date)}`,
  ]
    .filter(Boolean)
    .join(' · ');

/** A sentence for each field that was entered with an event, and that a note has no place for. */
export const noteSentences = (event: EnteredFields) =>
  filledFields(event).flatMap(({ name, field, value }) => {
    const text = field.noteText?.(value, event) ?? field.text(value, event);
    return text && !takesField('note', name) ? `${text}.` : [];
  });
