import { useEffect } from 'react';
import type { Api, Contact } from '../../api/Api';
import { correctClock, restoreClock } from '../../services/clock';
import { useConnectivity } from '../../store/connectivity';
import { endSession, followOtherTabs, restoreSession, useSignedIn } from '../../store/signedIn';
import { restoreTimeZones } from '../../store/timeZones';

const applyContact = (contact: Contact) => {
  if (useConnectivity.getState().reachable !== contact.reached) {
    useConnectivity.setState({ reachable: contact.reached });
  }
  if (!contact.reached) return;
  if (contact.clock) void correctClock(contact.clock);
  const token = useSignedIn.getState().session?.token;
  if (token && contact.endedToken === token) void endSession('server');
};

/** Restores the session, then updates connectivity, the clock and the session from every call. */
export const useServerContact = (api: Api) => {
  useEffect(
    () => void Promise.allSettled([restoreClock(), restoreTimeZones()]).then(restoreSession),
    [],
  );
  useEffect(() => followOtherTabs(), []);
  useEffect(() => api.observe(applyContact), [api]);
};
