import type { TripEvent, YardEvent } from './model.ts';
import { invalidInput } from './refusal.ts';

/** What a photo is uploaded for: a trip, or a center's events with no trip. */
export type PhotoOwner = { trip_id: string } | { center_id: string };

interface StoredPhoto {
  trip_id?: string | null;
  center_id: string;
}

/** A trip's photo is its center's too, so a refused event can be kept with no trip. */
export const isPhotoOf = (owner: PhotoOwner, photo: StoredPhoto | undefined) =>
  'center_id' in owner ? photo?.center_id === owner.center_id : photo?.trip_id === owner.trip_id;

export const requirePhotosOf = (
  event: TripEvent | YardEvent,
  photoAt: (path: string) => StoredPhoto | undefined,
) => {
  if (event.photo_paths.every((path) => isPhotoOf(event, photoAt(path)))) return;
  const owner = event.trip_id ? 'trip' : 'center';
  throw invalidInput({ photo_paths: `A photo was not uploaded for this ${owner}` });
};
