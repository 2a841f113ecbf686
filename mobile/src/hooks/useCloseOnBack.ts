import { useEffect, useEffectEvent } from 'react';
import { catchBack } from '../services/browserBack';

/** For an overlay that fills the screen: a browser's Back closes it, as Android's does. */
export const useCloseOnBack = (onClose: () => void) => {
  const close = useEffectEvent(onClose);
  useEffect(() => catchBack(() => close()), []);
};
