import { toast } from '../../components/toasts';
import { forSubject, type PendingOp } from '../../data/queue/pendingOp';
import { useConnectivity } from '../../store/connectivity';

/** Says that an event is in the queue, and whether it is on its way. */
export const announceSaved = (
  saved: Pick<PendingOp, 'type_label' | 'trip' | 'payload'>,
  blocker?: PendingOp,
) => {
  const what = saved.type_label + forSubject(saved);
  if (blocker) {
    toast.note(
      'Saved, but not sent',
      `${what} waits for “${blocker.type_label}” in the Sync queue.`,
    );
  } else {
    toast.good('Saved', useConnectivity.getState().reachable ? what : `${what}, to send later`);
  }
};
