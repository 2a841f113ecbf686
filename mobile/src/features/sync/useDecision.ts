import { useState } from 'react';
import { authorOf, type PendingOp } from '../../data/queue/pendingOp';
import type { Correction } from '../../data/queue/queue';
import { useQueue } from '../../data/queue/useQueue';
import { useSession } from '../../store/signedIn';

export const NOT_STORED = 'That could not be saved. This device’s storage may be full.';

export interface DecisionProps {
  op: PendingOp;
  onClose: () => void;
}

/** A Dialog's props for a change to the queue. It closes only once the change is stored. */
export const useDecision = (change: () => Promise<void>, onClose: () => void) => {
  const [stage, setStage] = useState<'storing' | 'notStored'>();
  return {
    busy: stage === 'storing',
    error: stage === 'notStored' ? NOT_STORED : undefined,
    onConfirm: () => {
      setStage('storing');
      void change().then(onClose, () => setStage('notStored'));
    },
    onClose,
  };
};

/** A Dialog's props for sending an event again. For another person's, it says what the record shows. */
export const useRetry = (
  { op, onClose }: DecisionProps,
  message: string,
  correction?: () => Correction,
) => {
  const queue = useQueue();
  const { user } = useSession();
  const { id, name } = authorOf(op);
  const credit = ` It is recorded in your name, with a note that ${name} captured it.`;
  return {
    ...useDecision(() => queue.retry(op.id, { ...correction?.(), by: user }), onClose),
    message: id === user.id ? message : message + credit,
  };
};
