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
  startingRulesOf,
  tidyPlate,
  type Check,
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
export interface EventValues extends Omit<
  EventFields,
  'pallet_count' | 'photo_paths' | 'seen' | 'raises_flag'
> {
  type_key: string;
  pallet_count: string;
  seal_no: string;
  note: string;
  seen: Record<SeenKey, string>;
  /** Null until it is touched, so that it follows the type that is chosen. */
  raises_flag: boolean | null;
  photos: DraftPhoto[];
  /** Null for the moment of Save. */
  occurred_at: Instant | null;
}

/** What a form opens with. The type is empty for an "other" event that is yet to be chosen. */
export type EventStart = Pick<EventValues, 'type_key' | 'seal_no' | 'occurred_at'> &
  Partial<Pick<EventValues, 'seen'>>;

/** A text starts as '', so that one that is typed and deleted again is no unsaved change. */
export const BLANK_VALUES = {
  ...queuedFields('', {}),
  pallet_count: '',
  note: '',
  seen: { unit_plate: '', trailer_no: '', driver_name: '' },
  raises_flag: null,
  photos: [],
};

/** A unit's comings and goings are "other" events too, but have buttons and forms of their own. */
export const isOnOtherForm = (typeKey: string) => isOtherEvent(typeKey) && !isUnitMove(typeKey);

export const otherEventTypes = (types: readonly EventType[]) =>
  types.filter(({ key, active }) => active && isOnOtherForm(key));

/** What a form needs to know of its event's type. */
export interface FormType extends EventDemands, Pick<EventType, 'raises_flag' | 'checklist'> {
  /** With no trip to name the unit, its entry and its exit each need the plate. */
  isVisitor: boolean;
}

export const demandsOf = (
  key: string,
  types: readonly EventType[],
  tripId: string | null,
): FormType => ({
  ...(types.find((type) => type.key === key) ?? {
    key,
    requires_photo: false,
    ...startingRulesOf(key),
  }),
  isVisitor: tripId === null && isUnitMove(key),
});

/** Digits only: `Number` would read `1.000` as one pallet. */
const countIn = (text: string) => (text ? Number(/^-?\d+$/.exec(text)?.[0]) : null);

/** The answers to a type's points, in its order. Any that were given for another type are dropped. */
export const checksOf = (answers: readonly Check[], { checklist }: FormType) =>
  checklist.flatMap((point) => answers.find(({ item }) => item === point) ?? []);

/** What was typed, as an event holds it, less any field that its type does not show. */
export const fieldsOf = (values: EventValues, type: FormType) => {
  const seen = mergeSeen({
    unit_plate: tidyPlate(values.seen.unit_plate),
    trailer_no: values.seen.trailer_no.trim(),
    driver_name: values.seen.driver_name.trim(),
  });
  const fields = queuedFields(type.key, {
    ...values,
    pallet_count: countIn(values.pallet_count.trim()),
    seal_no: values.seal_no.trim(),
    note: values.note.trim(),
    checks: checksOf(values.checks, type),
    raises_flag: values.raises_flag ?? type.raises_flag,
    seen,
  });
  return type.isVisitor ? { ...fields, seen } : fields;
};

/** What only the form refuses. The API takes these, so that no queued event fails over them. */
const formProblems = (values: EventValues, type: FormType) => {
  const { raises_flag: _, ...fields } = fieldsOf(values, type);
  const { seal_no, checks } = fields;
  const isHalfChecked = checks.length > 0 && checks.length < type.checklist.length;
  const willHavePhoto = values.photos.length > 0 || requiresField(type, 'photo_paths');
  const isEmpty = filledFields(fields).length === 0 && !willHavePhoto;
  return {
    seal_no: seal_no && !lettersAndDigits(seal_no) && 'Seal number must have a letter or a digit',
    checks: isHalfChecked && 'Mark every point, or none',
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
  type: FormType,
  bounds: TimeBounds,
): FieldErrors<EventValues> => {
  const fields = fieldsOf(values, type);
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
  const lacksPlate = type.isVisitor && !lettersAndDigits(values.seen.unit_plate);
  const seen = asErrors({
    unit_plate: lacksPlate && 'Plate is required',
    ...seenProblems(fields.seen),
  });
  return { ...asErrors(problems), ...(Object.keys(seen).length > 0 && { seen }) };
};
