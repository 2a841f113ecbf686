import {
  eventFieldProblems,
  isOtherEvent,
  lettersAndDigits,
  pickedTimeProblem,
  requiresField,
  type EventDemands,
  type EventType,
  type Instant,
  type TimeBounds,
} from '@outgate/domain';
import type { FieldErrors } from 'react-hook-form';
import type { DraftPhoto } from '../../data/queue/queue';

/** An event form, as typed. */
export interface EventValues {
  type_key: string;
  dock_id: string | null;
  pallet_count: string;
  seal_no: string;
  photos: DraftPhoto[];
  note: string;
  /** Null for the moment of Save. */
  occurred_at: Instant | null;
}

/** What a form opens with. The type is empty for an "other" event that is yet to be chosen. */
export type EventStart = Pick<EventValues, 'type_key' | 'seal_no' | 'occurred_at'>;

/** The types that take a seal, and what each calls it. */
export const SEAL_LABELS = new Map([
  ['arrival', 'Seal number'],
  ['loading_end', 'Seal number'],
  ['departure', 'Outgoing seal number'],
  ['seal_replaced', 'New seal number'],
  ['note', 'Seal number'],
]);

export const otherEventTypes = (types: readonly EventType[]) =>
  types.filter(({ key, active }) => active && isOtherEvent(key));

export const demandsOf = (key: string, types: readonly EventType[]): EventDemands =>
  types.find((type) => type.key === key) ?? { key, requires_photo: false };

/** Digits only: `Number` would read `1.000` as one pallet. */
const countIn = (text: string) => (text ? Number(/^-?\d+$/.exec(text)?.[0]) : null);

/** What was typed, as an event holds it, less any field that its type does not show. */
export const fieldsOf = (values: EventValues, type: EventDemands) => ({
  dock_id: requiresField(type, 'dock_id') ? values.dock_id : null,
  pallet_count: countIn(values.pallet_count.trim()),
  seal_no: (SEAL_LABELS.has(type.key) && values.seal_no.trim()) || null,
  note: values.note.trim() || null,
});

/** What only the form refuses. The API takes these, so that no queued event fails over them. */
const formProblems = (values: EventValues, type: EventDemands) => {
  const { seal_no, note } = fieldsOf(values, type);
  const willHavePhoto = values.photos.length > 0 || requiresField(type, 'photo_paths');
  const isEmpty = !note && !seal_no && !willHavePhoto;
  return {
    seal_no: seal_no && !lettersAndDigits(seal_no) && 'Seal number must have a letter or a digit',
    note: isOtherEvent(type.key) && isEmpty && 'Note is required, unless you add a photo',
  };
};

/** What the yard's rules find wrong with a form, as react-hook-form takes it. */
export const errorsIn = (
  values: EventValues,
  type: EventDemands,
  bounds: TimeBounds,
): FieldErrors<EventValues> => {
  const { photo_paths: photos, ...others } = eventFieldProblems(type, {
    ...fieldsOf(values, type),
    photo_paths: values.photos.map(({ id }) => id),
  });
  const problems = {
    ...formProblems(values, type),
    ...others,
    photos,
    type_key: !values.type_key && 'Event type is required',
    occurred_at: values.occurred_at !== null && pickedTimeProblem(values.occurred_at, bounds),
  };
  return Object.fromEntries(
    Object.entries(problems).flatMap(([name, message]) =>
      message ? [[name, { type: 'validate', message }]] : [],
    ),
  );
};
