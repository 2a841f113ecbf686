import { DAY } from '@outgate/domain';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { deviceStorage } from '../services/deviceStorage';
import { deletePhoto } from '../services/photos';

const DRAFTS_KEY = 'outgate.drafts';

// A phone may stop the app while the person fetches a sign-in code. In a browser a form's photos
// end with their page, so its drafts do too.
const STORED = Platform.OS !== 'web';

/** An unsaved form that closed without its owner choosing so, as when their session ended. */
export interface Draft {
  ownerId: string;
  centerId: string;
  screen: { name: string; params: object };
  /** The form's state, by the names that it was kept under. `photos` are deleted with the draft. */
  state: Record<string, unknown> & { photos?: string[] };
  keptAt: number;
}

/** Everyone's drafts on this device, newest first. Show one only to its owner. */
export const useDrafts = create<Draft[]>(() => []);

const setDrafts = (drafts: Draft[]) => {
  useDrafts.setState(drafts, true);
  // If storage is full, they still last as long as the app runs.
  if (STORED) deviceStorage.setItem(DRAFTS_KEY, JSON.stringify(drafts)).catch(() => undefined);
};

export const deletePhotosIn = ({ photos = [] }: Draft['state']) => photos.forEach(deletePhoto);

/** Removes a draft and leaves its photos, as for the form that resumes it. */
export const takeDraft = (draft: Draft) =>
  setDrafts(useDrafts.getState().filter((other) => other !== draft));

export const dropDrafts = (unwanted: (draft: Draft) => boolean) => {
  for (const draft of useDrafts.getState().filter(unwanted)) {
    takeDraft(draft);
    deletePhotosIn(draft.state);
  }
};

const dropExpired = () => dropDrafts(({ keptAt }) => Date.now() - keptAt >= DAY);

export const restoreDrafts = async () => {
  const stored = await deviceStorage.getItem(DRAFTS_KEY);
  if (stored) useDrafts.setState(JSON.parse(stored) as Draft[], true);
  dropExpired();
};

export const keepDraft = (draft: Draft) => {
  dropExpired();
  setDrafts([draft, ...useDrafts.getState()]);
};
