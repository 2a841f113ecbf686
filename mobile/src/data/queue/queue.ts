import { stepOf, type Instant, type Trip } from '@outgate/domain';
import { createStore } from 'zustand/vanilla';
import type { QueueDependencies } from './dependencies';
import { keptAsNote, keptWithNoTrip, takenOver } from './handOver';
import { createOpStore } from './opStore';
import { heldBy } from './order';
import { NO_FAILURE, asSeen, hasTrip, type Capture, type PendingOp } from './pendingOp';
import { queuedStartId } from './projection';
import { createScheduler, type Task } from './scheduler';
import { createSender } from './sender';
import { createTokenStore, type Sessions } from './tokenStore';

/** A form takes about this long to close on a slow phone, and sending would compete with it. */
export const SEND_AFTER_MS = 200;

/** A photo that is still only in the cache, where the system may delete it. */
export interface DraftPhoto {
  id: string;
  uri: string;
}

/** Who retries an event, and what they change: the trip as they have now seen it, or the time. */
export interface Correction {
  by?: PendingOp['owner'];
  trip?: Trip;
  times?: { occurred_at: Instant; captured_at: Instant };
}

/**
 * Every event is stored first and sent from storage: in order within a trip, independently across
 * trips, and again until the server answers. An event is held back only while it needs a step that
 * is stuck here. Events with no trip go in order among themselves. The server recognises a repeat
 * by its id, so sending twice is safe and nothing here needs a lock.
 */
export const createQueue = (deps: QueueDependencies) => {
  const { photos, now } = deps;
  const store = createOpStore(deps.storage);
  const tokens = createTokenStore(deps.secrets);
  const sender = createSender(store, tokens, deps);
  const lastSaved = createStore<PendingOp | null>(() => null);
  const hasSession = (ownerId: string) => !!tokens.tokenOf(ownerId);

  /** Sends a trip's next event or, if all are held, asks whether the trip has moved on anyway. */
  const tripTask = ([tripId, tripOps]: [string | null, PendingOp[]]): Task[] => {
    const group = tripId ?? 'no trip';
    let check: Task[] = [];
    for (const op of tripOps) {
      const token = tokens.tokenOf(op.owner.id);
      if (!token || op.state === 'failed') continue;
      const blocker = heldBy(op, tripOps, hasSession);
      if (!blocker) return [{ key: op.id, group, run: () => sender.send(op, token) }];
      check = [{ key: `behind ${blocker.id}`, group, run: () => sender.checkTrip(group, token) }];
    }
    return check;
  };

  /** Ends each kept session that has nothing left to send, or whose owner is back. */
  const sessionTasks = (): Task[] => {
    const { current, kept } = tokens.sessions.getState();
    const pending = store.view.getState().ops.filter(({ state }) => state === 'pending');
    const inUse = [current?.token, ...pending.map(({ owner }) => tokens.tokenOf(owner.id))];
    return Object.values(kept)
      .filter((token) => !inUse.includes(token))
      .map((token) => ({ key: token, group: token, run: () => sender.endSession(token) }));
  };

  const { runDue, wake, start, stop } = createScheduler(
    () => [...[...store.view.getState().byTrip].flatMap(tripTask), ...sessionTasks()],
    deps.after,
  );

  const revive = async (id: string, change: (op: PendingOp) => Partial<PendingOp>) => {
    await store.amend(id, (op) => ({
      ...NO_FAILURE,
      photo_ids: op.remedy === 'photo' ? op.photo_ids.slice(0, -1) : op.photo_ids,
      ...change(op),
    }));
    wake();
  };

  return {
    view: store.view,
    sessions: tokens.sessions,
    /** The last event saved since the app started, whether or not it has been sent. */
    lastSaved,
    start,
    stop,
    wake,

    /** Reads what is stored: at the start, and again whenever another browser tab has changed it. */
    load: async () => {
      await store.load();
      // After the ops, since a kept session with no op loaded would be ended.
      await tokens.load();
      runDue();
    },

    setSession: (session: Sessions['current']) => {
      tokens.setCurrent(session);
      wake();
    },
    keepSession: tokens.keepCurrent,

    /**
     * Resolves once the event and its photos are safe on the phone, to the stuck step that holds
     * it back, if one does. It never waits for a signal.
     */
    save: async (capture: Omit<Capture, 'photo_ids'>, drafts: readonly DraftPhoto[]) => {
      const photo_ids = drafts.map(({ id }) => id);
      const tripOps = () => store.opsOf(capture.payload.trip_id);
      const { trip } = capture;
      const queued_start_id = trip ? queuedStartId({ ...capture, trip }, tripOps()) : undefined;
      let op;
      try {
        for (const { id, uri } of drafts) await photos.keep(id, uri);
        op = await store.append({ ...capture, photo_ids, queued_start_id }, now());
      } catch (error) {
        await Promise.allSettled(photo_ids.map(photos.remove));
        throw error;
      }
      lastSaved.setState(op, true);
      deps.after(SEND_AFTER_MS, runDue);
      return heldBy(op, tripOps(), hasSession);
    },

    /**
     * Retrying another person's event makes it the retrier's, who is then responsible for any
     * change.
     */
    retry: (id: string, { by, trip, times }: Correction = {}) =>
      revive(id, (op) => {
        const { payload = op.payload, ...ownership } = takenOver(op, by ?? op.owner);
        const trip_version = trip && stepOf(payload.type_key) ? trip.version : payload.trip_version;
        return {
          ...ownership,
          trip: trip ? asSeen(trip) : op.trip,
          payload: { ...payload, ...times, trip_version },
        };
      }),

    /** The note reuses the event's id, so there is no duplicate if the event did reach the server. */
    keepAsNote: (id: string, keeper: PendingOp['owner']) =>
      revive(id, (op) => keptAsNote(op, keeper, now())),

    keepWithNoTrip: (id: string, keeper: PendingOp['owner']) =>
      revive(id, (op) => (hasTrip(op) ? keptWithNoTrip(op, keeper) : {})),

    discard: async (op: PendingOp) => {
      await sender.clear(op);
      runDue();
    },
  };
};

export type Queue = ReturnType<typeof createQueue>;
