import { instantAt, type Instant } from '@outgate/domain';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../utils/createMutex';
import {
  OP_FORMAT,
  QUEUE_KEYS,
  NO_FAILURE,
  readOp,
  type Capture,
  type PendingOp,
} from './pendingOp';

const OP_KEY_PREFIX = `${QUEUE_KEYS}op.`;

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface QueueView {
  /** Oldest first. */
  ops: PendingOp[];
  /**
   * Events with no trip are under null. An op, and so its list and the map, is replaced only when
   * more than `attempts` changes, so that a long queue can keep retrying without redrawing the yard.
   */
  byTrip: Map<string | null, PendingOp[]>;
}

const withoutAttempts = (op: PendingOp) => JSON.stringify({ ...op, attempts: undefined });

const viewOf = (unordered: PendingOp[], before: QueueView): QueueView => {
  const ops = unordered.sort((a, b) => (a.created_at < b.created_at ? -1 : 1));
  const unwritten = new Set(before.ops);
  const byTrip = new Map<string | null, PendingOp[]>();
  for (const op of ops) {
    const { trip_id } = op.payload;
    const earlier = before.byTrip.get(trip_id)?.find(({ id }) => id === op.id);
    // Only the ops that were written since the last view have their contents compared.
    const isSame =
      earlier && (unwritten.has(op) || withoutAttempts(op) === withoutAttempts(earlier));
    byTrip.set(trip_id, [...(byTrip.get(trip_id) ?? []), isSame ? earlier : op]);
  }
  for (const [tripId, earlier] of before.byTrip) {
    if (shallow(earlier, byTrip.get(tripId))) byTrip.set(tripId, earlier);
  }
  return { ops, byTrip: shallow(before.byTrip, byTrip) ? before.byTrip : byTrip };
};

/**
 * The stored ops, one key each, and an in-memory copy for rendering. Every change writes one key,
 * so the app can be killed between any two, and browser tabs cannot overwrite each other's ops.
 */
export const createOpStore = (storage: KeyValueStore) => {
  const view = createStore<QueueView>(() => ({ ops: [], byTrip: new Map() }));
  const keyOf = (id: string) => OP_KEY_PREFIX + id;
  const allBut = (id: string) => view.getState().ops.filter((op) => op.id !== id);
  const show = (ops: PendingOp[]) => view.setState((before) => viewOf(ops, before));

  const withLock = createMutex();

  const write = async (op: PendingOp) => {
    await storage.setItem(keyOf(op.id), JSON.stringify(op));
    show([...allBut(op.id), op]);
    return op;
  };

  return {
    view,
    opsOf: (tripId: string | null) => view.getState().byTrip.get(tripId) ?? [],

    load: () =>
      withLock(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(OP_KEY_PREFIX));
        const stored = keys.length > 0 ? await storage.multiGet(keys) : [];
        const unchanged = new Map(view.getState().ops.map((op) => [JSON.stringify(op), op]));
        show(stored.flatMap(([, text]) => unchanged.get(text ?? '') ?? readOp(text) ?? []));
      }),

    append: (capture: Capture, now: Instant) =>
      withLock(() => {
        const last = view.getState().ops.at(-1)?.created_at;
        const created_at = last && last >= now ? instantAt(Date.parse(last) + 1) : now;
        const fresh = { ...NO_FAILURE, attempts: 0, created_at };
        return write({ format: OP_FORMAT, kind: 'event', ...capture, ...fresh });
      }),

    /** Updates the op as it is stored now. One that any tab has removed is not written back. */
    amend: (id: string, change: (op: PendingOp) => Partial<PendingOp>) =>
      withLock(async () => {
        const op = readOp(await storage.getItem(keyOf(id)));
        if (op) return write({ ...op, ...change(op), format: OP_FORMAT });
        show(allBut(id));
        return undefined;
      }),

    remove: (id: string) =>
      withLock(async () => {
        await storage.removeItem(keyOf(id));
        show(allBut(id));
      }),
  };
};

export type OpStore = ReturnType<typeof createOpStore>;
