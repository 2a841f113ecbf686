import { Refusal } from '@outgate/domain';

interface LimiterOptions {
  /** The total cost that may be held at once. */
  capacity: number;
  /** How much of that one owner may hold. */
  perOwner?: number;
  /** By default well inside the 15 s after which the app gives up on a call. */
  waitMs?: number;
  /** The refusal's message when no slot comes free in time. */
  message: string;
}

export interface SlotRequest {
  owner: string;
  cost?: number;
  /** Cancels the wait. */
  signal?: AbortSignal;
}

export interface Limiter {
  /** Waits for a slot and gives the function that releases it, or refuses with a 429. */
  acquire(request: SlotRequest): Promise<() => void>;
}

/** Limits concurrent work. Owners are served round-robin, so that none can starve the rest. */
export const createLimiter = ({
  capacity,
  perOwner = capacity,
  waitMs = 5000,
  message,
}: LimiterOptions): Limiter => {
  const waiting = new Set<{ owner: string; cost: number; start: () => void }>();
  const heldBy = new Map<string, number>();
  let held = 0;

  const fits = (owner: string, cost: number) =>
    held + cost <= capacity && (heldBy.get(owner) ?? 0) + cost <= perOwner;

  const count = (owner: string, cost: number) => {
    held += cost;
    const theirs = (heldBy.get(owner) ?? 0) + cost;
    if (theirs > 0) heldBy.set(owner, theirs);
    else heldBy.delete(owner);
  };

  const hold = (owner: string, cost: number) => {
    count(owner, cost);
    return () => {
      count(owner, -cost);
      // The owner that was just served moves to the back of the queue.
      for (const next of [...waiting]) {
        if (next.owner === owner && waiting.delete(next)) waiting.add(next);
      }
      for (const next of waiting) if (fits(next.owner, next.cost)) next.start();
    };
  };

  return {
    acquire: ({ owner, cost = 1, signal }) =>
      new Promise((resolve, reject) => {
        const leaveLine = () => {
          waiting.delete(place);
          clearTimeout(timer);
          signal?.removeEventListener('abort', refuse);
        };
        const refuse = () => {
          leaveLine();
          reject(new Refusal('too_many_requests', message));
        };
        const start = () => {
          leaveLine();
          resolve(hold(owner, cost));
        };

        const place = { owner, cost, start };
        const timer = setTimeout(refuse, waitMs);
        waiting.add(place);
        signal?.addEventListener('abort', refuse);
        if (signal?.aborted) refuse();
        else if (fits(owner, cost)) start();
      }),
  };
};
