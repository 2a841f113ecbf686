import { useMutation } from '@tanstack/react-query';
import { Unreachable } from '../../api/Unreachable';
import { useConnectivity } from '../../store/connectivity';

/**
 * A mutation that is never queued or sent later. With no signal it fails at once, with a message
 * that starts with `what`: "Billing is online only."
 */
export const useOnlineAction = <Input = void, Result = unknown>(
  what: string,
  action: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => unknown,
) =>
  useMutation({
    onSuccess,
    mutationFn: async (input: Input) => {
      if (!useConnectivity.getState().reachable) {
        throw new Unreachable(`${what} is online only. Try again when you have signal.`);
      }
      try {
        return await action(input);
      } catch (error) {
        if (!(error instanceof Unreachable)) throw error;
        throw new Unreachable(`${what} is online only, and the server did not answer. Try again.`);
      }
    },
  });
