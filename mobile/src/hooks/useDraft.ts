import { useRoute } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  deletePhotosIn,
  dropDrafts,
  keepDraft,
  takeDraft,
  useDrafts,
  type Draft,
} from '../store/drafts';
import { centerOf, useSignedIn } from '../store/signedIn';

type Origin = Pick<Draft, 'ownerId' | 'centerId' | 'screen'>;

/** How to read each piece of each open form's state, by the key of the form's route. */
const readers = new Map<string, Record<string, () => unknown>>();

const keyOf = ({ ownerId, centerId, screen }: Origin) => hashKey([ownerId, centerId, screen]);

/** The form's owner, center and screen, with their draft of it, if any. */
const useOrigin = () => {
  const { name, params } = useRoute();
  const [opened] = useState(() => {
    const { session } = useSignedIn.getState();
    const center = session && centerOf(session);
    if (!center) return {};
    const screen = { name, params: params ?? {} };
    const origin = { ownerId: session.user.id, centerId: center.id, screen };
    return { origin, draft: useDrafts.getState().find((draft) => keyOf(draft) === keyOf(origin)) };
  });
  return opened;
};

/** One part of the draft that this screen resumes, if it resumes one. */
export const useResumedPart = <Value>(name: string) =>
  useOrigin().draft?.state[name] as Value | undefined;

/** Makes what `read` gives a part of the screen's draft. */
export const useDraftPart = (name: string, read: () => unknown) => {
  const { key } = useRoute();
  useEffect(() => void readers.set(key, { ...readers.get(key), [name]: read }));
};

/** `useState` that is kept with the draft of a screen that has a leave guard. It must be JSON. */
export const useDraftState = <Value>(name: string, initial: Value | (() => Value)) => {
  const resumed = useResumedPart<Value>(name);
  const [value, setValue] = useState(resumed ?? initial);
  useDraftPart(name, () => value);
  return [value, setValue] as const;
};

/**
 * Keeps a form as a draft if it closes while `isWanted`, and takes the draft back when the same
 * person opens that form again. Gives a function that drops what was kept.
 */
export const useDraft = (isWanted: () => boolean) => {
  const { key } = useRoute();
  const { origin, draft: resumed } = useOrigin();
  const kept = useRef<Draft>(undefined);

  const close = useEffectEvent(() => {
    const parts = Object.entries(readers.get(key) ?? {});
    readers.delete(key);
    const state = Object.fromEntries(parts.map(([name, read]) => [name, read()]));
    // Sign out has already warned that the form will be lost.
    const signedOut = useSignedIn.getState().endedBy === 'signOut';
    if (!origin || !isWanted() || signedOut) return deletePhotosIn(state);
    kept.current = { ...origin, state, keptAt: Date.now() };
    keepDraft(kept.current);
  });

  useEffect(() => {
    if (resumed) takeDraft(resumed);
    return () => close();
  }, [resumed]);

  return () => dropDrafts((draft) => draft === kept.current);
};
