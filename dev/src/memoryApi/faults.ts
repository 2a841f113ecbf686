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

/** Which calls a fault touches. Left empty, it is all of them until it is lifted. */
export interface FaultScope {
  only?: CallName | CallName[];
  when?: (call: Call) => boolean;
  /** Lifts itself after this many calls. Open streams are not counted, nor cut. */
  times?: number;
}

interface Fault extends FaultScope {
  failure?: Failure;
  wait?: () => Promise<unknown>;
}

/** The ways in which the stand-in has been told to misbehave. */
export const createFaults = (onChange: () => void) => {
  const faults = new Set<Fault>();

  const touching = (call: Call) =>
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
    async meet(call: Call) {
      const met = touching(call);
      const failing = met.find((fault) => fault.failure);
      const used = met.filter((fault) => fault.wait ?? fault === failing);
      for (const fault of used) if (fault.times && --fault.times === 0) faults.delete(fault);
      for (const fault of used) await fault.wait?.();
      return failing?.failure;
    },

    cutsStream: (call: Call) => touching(call).some(({ failure, times }) => failure && !times),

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
        const lift = add({ ...scope, wait: () => released });
        return () => {
          lift();
          release();
        };
      },

      /** Lifts every fault from the calls to come. */
      recover: () => {
        faults.clear();
        onChange();
      },
    },
  };
};
