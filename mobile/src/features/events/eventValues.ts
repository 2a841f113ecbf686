import {
  eventFieldProblems,
  filledFields,
  isOtherEvent,
  isUnitMove,
  lettersAndDigits,
  mergeSeen,
  pickedTimeProblem,
  requiresField,
  seenProblems,
  tidyPlate,
  type EventDemands,
  type EventFields,
  type EventType,
  type Instant,
  type SeenKey,
  type TimeBounds,
} from '@outgate/domain';
import type { FieldErrors } from 'react-hook-form';
import { queuedFields } from '../../data/queue/pendingOp';
import type { DraftPhoto } from '../../data/queue/queue';

/** An event form, as typed. */
export interface EventValues extends Omit<EventFields, 'pallet_count' | 'photo_paths' | 'seen'> {
  type_key: string;
  pallet_count: string;
  seal_no: string;
  note: string;
  seen: Record<SeenKey, string>;
  photos: DraftPhoto[];
  /** Null for the moment of Save. */
  occurred_at: Instant | null;
}

/** What a form opens with. The type is empty for an "other" event that is yet to be chosen. */
export type EventStart = Pick<EventValues, 'type_key' | 'seal_no' | 'occurred_at'>;

/** A text starts as '', so that one that is typed and deleted again is no unsaved change. */
export const BLANK_VALUES = {
  ...queuedFields('', {}),
  pallet_count: '',
  note: '',
  seen: { unit_plate: '', trailer_no: '', driver_name: '' },
  photos: [],
};

/** A unit's comings and goings are "other" events too, but have buttons and forms of their own. */
export const isOnOtherForm = (typeKey: string) => isOtherEvent(typeKey) && !isUnitMove(typeKey);

export const otherEventTypes = (types: readonly EventType[]) =>
  types.filter(({ key, active }) => active && isOnOtherForm(key));

export const demandsOf = (key: string, types: readonly EventType[]): EventDemands =>
  types.find((type) => type.key === key) ?? { key, requires_photo: false };

/** Digits only: `Number` would read `1.000` as one pallet. */
const countIn = (text: string) => (text ? Number(/^-?\d+$/.exec(text)?.[0]) : null);

/** What was typed, as an event holds it, less any field that its type does not show. */
export const fieldsOf = (values: EventValues, typeKey: string) =>
  queuedFields(typeKey, {
    ...values,
    pallet_count: countIn(values.pallet_count.trim()),
    seal_no: values.seal_no.trim(),
    note: values.note.trim(),
    seen: mergeSeen({
      unit_plate: tidyPlate(values.seen.unit_plate),
      trailer_no: values.seen.trailer_no.trim(),
      driver_name: values.seen.driver_name.trim(),
    }),
  });

/** What only the form refuses. The API takes these, so that no queued event fails over them. */
const formProblems = (values: EventValues, type: EventDemands) => {
  const fields = fieldsOf(values, type.key);
  const { seal_no } = fields;
  const willHavePhoto = values.photos.length > 0 || requiresField(type, 'photo_paths');
  const isEmpty = filledFields(fields).length === 0 && !willHavePhoto;
  return {
    seal_no: seal_no && !lettersAndDigits(seal_no) && 'Seal number must have a letter or a digit',
    note: isOnOtherForm(type.key) && isEmpty && 'Note is required, unless you add a photo',
  };
};

const asErrors = (problems: Record<string, string | false | null | undefined>) =>
  Object.fromEntries(
    Object.entries(problems).flatMap(([name, message]) =>
      message ? [[name, { type: 'validate', message }]] : [],
    ),
  );

/** What the yard's rules find wrong with a form, as react-hook-form takes it. */
export const errorsIn = (
  values: EventValues,
  type: EventDemands,
  bounds: TimeBounds,
): FieldErrors<EventValues> => {
  const fields = fieldsOf(values, type.key);
  const { photo_paths: photos, ...others } = eventFieldProblems(type, {
    ...fields,
    photo_paths: values.photos.map(({ id }) => id),
  });
  const problems = {
    ...formProblems(values, type),
    ...others,
    photos,
    type_key: !values.type_key && 'Event type is required',
    occurred_at: values.occurred_at !== null && pickedTimeProblem(values.occurred_at, bounds),
  };
  // Each part of what was seen has an input of its own.
  return {
    ...asErrors(problems),
    ...(others.seen && { seen: asErrors(seenProblems(fields.seen)) }),
  };
};
