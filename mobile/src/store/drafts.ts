import { DAY } from '@outgate/domain';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { deviceStorage } from '../services/deviceStorage';

const DRAFTS_KEY = 'outgate.drafts';

// A phone may stop the app while the person fetches a sign-in code. In a browser a form's photos
// end with their page, so its drafts do too.
const STORED = Platform.OS !== 'web';

/** An unsaved form that closed without its owner choosing so, as when their session ended. */
export interface Draft {
  ownerId: string;
  centerId: string;
  screen: { name: string; params: object };
  /** The form's state, by the names that it was kept under. */
  state: Record<string, unknown>;
  keptAt: number;
}

/** Everyone's drafts on this device, newest first. Show one only to its owner. */
export const useDrafts = create<Draft[]>(() => []);

const setDrafts = (drafts: Draft[]) => {
  const recent = drafts.filter(({ keptAt }) => Date.now() - keptAt < DAY);
  useDrafts.setState(recent, true);
  // If storage is full, they still last as long as the app runs.
  if (STORED) deviceStorage.setItem(DRAFTS_KEY, JSON.stringify(recent)).catch(() => undefined);
};

export const restoreDrafts = async () => {
  const stored = await deviceStorage.getItem(DRAFTS_KEY);
  if (stored) setDrafts(JSON.parse(stored) as Draft[]);
};

export const keepDraft = (draft: Draft) => setDrafts([draft, ...useDrafts.getState()]);

export const dropDrafts = (unwanted: (draft: Draft) => boolean) => {
  const drafts = useDrafts.getState();
  if (drafts.some(unwanted)) setDrafts(drafts.filter((draft) => !unwanted(draft)));
};
