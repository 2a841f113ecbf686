import { useMutation } from '@tanstack/react-query';
import type { PendingOp } from '../pendingOp';

export const NOT_STORED = 'That could not be saved. This device’s storage may be full.';

export interface DecisionProps {
  op: PendingOp;
  onClose: () => void;
}

/** A Dialog's props for a change to the queue. It closes only once the change is stored. */
export const useDecision = (change: () => Promise<void>, onClose: () => void) => {
  const { mutate, isPending, isError } = useMutation({ mutationFn: change, onSuccess: onClose });
  return {
    busy: isPending,
    error: isError ? NOT_STORED : undefined,
    onConfirm: () => mutate(),
    onClose,
  };
};
