import { LIMITS } from './limits.ts';
import type { EventFields } from './model.ts';
import type { FieldProblems } from './refusal.ts';
import { countText, textProblem } from './text.ts';

/** What the checks need to know of an event's type. */
export interface EventDemands {
  key: string;
  requires_photo: boolean;
}

const REQUIRED = new Map<string, (keyof EventFields)[]>([
  ['dock_assigned', ['dock_id']],
  ['loading_start', ['dock_id']],
  ['loading_end', ['pallet_count', 'seal_no']],
  ['departure', ['seal_no', 'photo_paths']],
  ['seal_replaced', ['seal_no', 'note']],
]);

export const TOO_MANY_PHOTOS = `An event can have at most ${LIMITS.photosPerEvent} photos`;

export const requiresField = (type: EventDemands, field: keyof EventFields) =>
  (field === 'photo_paths' && type.requires_photo) || !!REQUIRED.get(type.key)?.includes(field);

const palletProblem = (count: number) => {
  if (count < 1) return 'Pallet count must be at least 1';
  if (count > LIMITS.pallets) return `Pallet count can be at most ${countText(LIMITS.pallets)}`;
  return Number.isInteger(count) ? undefined : 'Pallet count must be a whole number';
};

/** What is wrong with an event's fields. The forms and the server both ask. */
export const eventFieldProblems = (type: EventDemands, fields: EventFields): FieldProblems => {
  const { dock_id, pallet_count, seal_no, note, photo_paths } = fields;
  const ifRequired = (field: keyof EventFields, message: string | undefined) =>
    requiresField(type, field) && message;
  const problems = {
    dock_id: !dock_id && ifRequired('dock_id', 'Dock is required'),
    pallet_count:
      pallet_count === null
        ? ifRequired('pallet_count', palletProblem(0))
        : palletProblem(pallet_count),
    seal_no: seal_no
      ? textProblem('Seal number', seal_no, LIMITS.nameLength)
      : ifRequired('seal_no', 'Seal number is required'),
    photo_paths:
      photo_paths.length > LIMITS.photosPerEvent
        ? TOO_MANY_PHOTOS
        : photo_paths.length === 0 && ifRequired('photo_paths', 'A photo is required'),
    note: note
      ? textProblem('Note', note, LIMITS.noteLength)
      : ifRequired('note', 'Note is required'),
  };
  return Object.fromEntries(
    Object.entries(problems).flatMap(([field, problem]) => (problem ? [[field, problem]] : [])),
  );
};
