import { useCallback, useEffect, useRef, useState } from 'react';
import { useApi } from '../../api/ApiContext';
import { openSignInPage, watchReturnLinks } from '../../services/signInBrowser';
import { beginAttempt, finishAttempt, newAttempt } from './signInAttempt';

/** Signs in through the server's page. On success the session store changes. */
export const useSignIn = () => {
  const api = useApi();
  const [failed, setFailed] = useState(false);
  const [finishing, setFinishing] = useState(0);
  // Made before the tap: WebKit blocks a popup that opens after awaiting a hash.
  const [freshAttempt] = useState(newAttempt);
  // The system refuses to open a second page, which would show as a failure.
  const pageIsOpen = useRef(false);

  const finish = useCallback(
    (link: string) => {
      setFinishing((count) => count + 1);
      void finishAttempt(api, link)
        .catch(() => setFailed(true))
        .then(() => setFinishing((count) => count - 1));
    },
    [api],
  );

  useEffect(() => watchReturnLinks(finish), [finish]);

  const start = async () => {
    if (pageIsOpen.current) return;
    pageIsOpen.current = true;
    setFailed(false);
    try {
      const link = await openSignInPage(await beginAttempt(api, await freshAttempt));
      if (link) finish(link);
    } catch {
      setFailed(true);
    }
    pageIsOpen.current = false;
  };

  return { start, failed, busy: finishing > 0 };
};
