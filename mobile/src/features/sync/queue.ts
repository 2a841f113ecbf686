import type { Instant, Trip } from '@outgate/domain';
import { asNote } from './asNote';
import { createCourier } from './courier';
import { createKeyring, type Sessions } from './keyring';
import { createOpStore } from './opStore';
import { sendable } from './order';
import type { QueueParts } from './parts';
import { UNTROUBLED, asSeen, type Capture, type PendingOp } from './pendingOp';

/** More at once would only share a weak signal until they all time out. */
const TRIPS_AT_ONCE = 3;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** A photo that is still only in the cache, where the system may delete it. */
export interface DraftPhoto {
  id: string;
  uri: string;
}

/** What a person changes for a retry: the trip as they have now seen it, or the event's time. */
export interface Correction {
  trip?: Trip;
  times?: { occurred_at: Instant; captured_at: Instant };
}

/**
 * The one way out of the phone. Events are stored first and sent from there: in order within a
 * trip, each trip by itself, and again until the server answers. The server knows a repeat by its
 * id, so sending twice is always safe and nothing here needs a lock.
 */
export const createQueue = (parts: QueueParts) => {
  const { photos, now } = parts;
  const store = createOpStore(parts.storage);
  const keyring = createKeyring(parts.vault, parts.api);
  const courier = createCourier(store, keyring, parts);
  const sending = new Set<string>();
  /** The trips waiting out a backoff, each with the means to call its timer off. */
  const resting = new Map<string, () => void>();
  let running = false;

  const unsent = () =>
    [...store.view.getState().byTrip.values()].map((tripOps) =>
      sendable(tripOps, (ownerId) => !!keyring.tokenOf(ownerId)),
    );

  const send = async (op: PendingOp, token: string) => {
    const { trip_id } = op.payload;
    sending.add(trip_id);
    // An attempt throws only when storage does, and that too is worth another try.
    const settled = await courier.attempt(op, token).catch(() => false);
    sending.delete(trip_id);
    if (!settled && running) {
      const backoff = Math.min(FIRST_RETRY_MS * 2 ** op.attempts, LONGEST_RETRY_MS);
      const callOff = parts.after(backoff, () => {
        resting.delete(trip_id);
        drain();
      });
      resting.set(trip_id, callOff);
    }
    drain();
  };

  const drain = () => {
    if (!running) return;
    const lanes = unsent();
    const next = lanes
      .flatMap((lane) => lane.slice(0, 1))
      .filter(({ payload }) => !sending.has(payload.trip_id) && !resting.has(payload.trip_id))
      // Least tried first, so that one trip's trouble never holds up another's.
      .sort((a, b) => a.attempts - b.attempts)
      .slice(0, TRIPS_AT_ONCE - sending.size);
    for (const op of next) {
      const token = keyring.tokenOf(op.owner.id);
      if (token) void send(op, token);
    }
    void keyring.closeIdle((ownerId) => lanes.flat().some((op) => op.owner.id === ownerId));
  };

  /** Cuts every backoff short, when there is reason to think that the server can be reached. */
  const wake = () => {
    for (const callOff of resting.values()) callOff();
    resting.clear();
    drain();
  };

  const revive = async (id: string, change: (op: PendingOp) => Partial<PendingOp>) => {
    await store.amend(id, (op) => ({
      ...UNTROUBLED,
      photo_ids: op.remedy === 'photo' ? op.photo_ids.slice(0, -1) : op.photo_ids,
      ...change(op),
    }));
    wake();
  };

  return {
    view: store.view,
    sessions: keyring.sessions,
    wake,

    /** Reads what is stored: at the start, and again whenever another browser tab has changed it. */
    load: async () => {
      await store.load();
      // Second, since a kept session with no op in sight would be closed.
      await keyring.load();
      drain();
    },
    start: () => {
      running = true;
      drain();
    },
    stop: () => {
      running = false;
      wake();
    },

    setSession: (session: Sessions['current']) => {
      keyring.setCurrent(session);
      wake();
    },
    keepSession: keyring.keepCurrent,

    /** Resolves once the event and its photos are safe on the phone. It never waits for a signal. */
    save: async (capture: Omit<Capture, 'photo_ids'>, drafts: readonly DraftPhoto[]) => {
      const photo_ids = drafts.map(({ id }) => id);
      try {
        for (const { id, uri } of drafts) await photos.keep(id, uri);
        await store.append({ ...capture, photo_ids }, now());
      } catch (error) {
        await Promise.allSettled(photo_ids.map(photos.remove));
        throw error;
      }
      drain();
    },

    retry: (id: string, { trip, times }: Correction = {}) =>
      revive(id, ({ payload, ...op }) => ({
        trip: trip ? asSeen(trip) : op.trip,
        payload: {
          ...payload,
          ...times,
          trip_version: payload.trip_version && (trip?.version ?? payload.trip_version),
        },
      })),

    /** The note keeps the event's id, so an event that did get through gains no double. */
    keepAsNote: (id: string, keeper: PendingOp['owner']) =>
      revive(id, (op) => ({
        payload: asNote(op, now()),
        owner: { id: keeper.id, name: keeper.name },
        type_label: 'Note',
        dock_label: null,
      })),

    discard: async (op: PendingOp) => {
      await courier.clear(op);
      wake();
    },
  };
};

export type Queue = ReturnType<typeof createQueue>;
