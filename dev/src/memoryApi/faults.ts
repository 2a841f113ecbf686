import type { Refusal } from '@outgate/domain';
import type { YardApi } from '@outgate/mobile/src/api/Api.ts';

export type CallName = Exclude<keyof YardApi, 'photoSource'> | 'openSession';

export interface Call {
  name: CallName;
  args: unknown[];
  token?: string;
}

/** With `lostReply` the call does its work, and the caller hears `Unreachable` all the same. */
export type Failure = 'unreachable' | 'lostReply' | Refusal;

/** Which calls a fault applies to. By default, all of them until it is removed. */
export interface FaultScope {
  only?: CallName | CallName[];
  when?: (call: Call) => boolean;
  /** Removes the fault after this many calls. Such a fault leaves open streams alone. */
  times?: number;
}

interface Fault extends FaultScope {
  failure?: Failure;
  wait?: () => Promise<unknown>;
}

/** Failures and delays that tests inject into calls. */
export const createFaults = (onChange: () => void) => {
  const faults = new Set<Fault>();

  const matching = (call: Call) =>
    [...faults].filter(
      ({ only = call.name, when }) => [only].flat().includes(call.name) && (when?.(call) ?? true),
    );

  const add = (fault: Fault) => {
    faults.add(fault);
    onChange();
    return () => {
      faults.delete(fault);
      onChange();
    };
  };

  return {
    /** Waits out the call's delays, then says how it is to fail, if it is. */
    async apply(call: Call) {
      const matched = matching(call);
      const failing = matched.find((fault) => fault.failure);
      const used = matched.filter((fault) => fault.wait ?? fault === failing);
      for (const fault of used) if (fault.times && --fault.times === 0) faults.delete(fault);
      for (const fault of used) await fault.wait?.();
      return failing?.failure;
    },

    cutsStream: (call: Call) => matching(call).some(({ failure, times }) => failure && !times),

    controls: {
      /** Fails calls until the returned function is called. */
      fail: (failure: Failure, scope?: FaultScope) => add({ ...scope, failure }),

      /** Slows calls until the returned function is called. */
      delay: (ms: number, scope?: FaultScope) =>
        add({ ...scope, wait: () => new Promise((resolve) => setTimeout(resolve, ms)) }),

      /** Keeps calls waiting, with no timer, until the returned function lets them through. */
      hold: (scope?: FaultScope) => {
        let release = () => {};
        const released = new Promise<void>((resolve) => (release = resolve));
        const remove = add({ ...scope, wait: () => released });
        return () => {
          remove();
          release();
        };
      },

      /** Removes every fault. */
      recover: () => {
        faults.clear();
        onChange();
      },
    },
  };
};
