import { endSession } from '../../store/signedIn';
import { useQueue } from './useQueue';

/** The queue closes the session once it has nothing left to send, which is usually at once. */
export const useSignOut = () => {
  const queue = useQueue();
  return async () => {
    await Promise.allSettled([queue.keepSession()]);
    await endSession('signOut');
  };
};
