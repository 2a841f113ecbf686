import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { rememberFocus } from '../services/keyboardFocus';

/** Puts the keyboard's focus back where it was, once `away` ends or the component unmounts. */
export const useFocusReturn = (away: boolean) => {
  // Noted while rendering, since by the time of an effect the focus has already moved.
  const restore = useMemo(() => (away ? rememberFocus() : undefined), [away]);
  useEffect(() => restore, [restore]);
};

/** After Back, puts the keyboard's focus on the control that led away from the screen. */
export const useScreenFocusReturn = () => {
  const restore = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      restore.current?.();
      return () => {
        restore.current = rememberFocus();
      };
    }, []),
  );
};
