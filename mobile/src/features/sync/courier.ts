import { Refusal } from '@outgate/domain';
import { shallow } from 'zustand/vanilla/shallow';
import type { YardApi } from '../../api/Api';
import { Unreachable } from '../../api/Unreachable';
import type { Keyring } from './keyring';
import type { OpStore } from './opStore';
import { versionsAfter } from './order';
import type { QueueParts } from './parts';
import type { PendingOp } from './pendingOp';

/** A photo that can never be sent: the server will not take it, or its file is gone. */
class UnusablePhoto extends Error {
  readonly photoId: string;

  constructor(photoId: string, message: string) {
    super(message);
    this.photoId = photoId;
  }
}

/** Whether the server has judged the request itself, so that asking again would change nothing. */
const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && error.code !== 'too_many_requests';

const remedyFor = ({ code, fields }: Refusal) => {
  if (code === 'version_mismatch' || code === 'invalid_transition') return 'version';
  return fields?.occurred_at || fields?.captured_at ? 'time' : null;
};

const setback = (op: PendingOp, error: unknown): Partial<PendingOp> => {
  const tried = {
    attempts: op.attempts + 1,
    last_error: error instanceof Error ? error.message : String(error),
  };
  if (error instanceof UnusablePhoto) {
    const photo_ids = [...op.photo_ids.filter((id) => id !== error.photoId), error.photoId];
    return { ...tried, state: 'failed', remedy: 'photo', photo_ids };
  }
  return isFinal(error) ? { ...tried, state: 'failed', remedy: remedyFor(error) } : tried;
};

/** Makes one attempt at one op, and stores how it went. */
export const createCourier = (store: OpStore, keyring: Keyring, parts: QueueParts) => {
  const { api, photos } = parts;
  // Spares a weak signal the photos that got through last time. Sending one twice is harmless.
  const uploaded = new Map<string, string>();

  const upload = async (yard: YardApi, id: string, trip_id: string) => {
    const file = await photos.open(id);
    if (!file) throw new UnusablePhoto(id, 'A photo is no longer on this device');
    try {
      const { path } = await yard.uploadPhoto({ id, trip_id, file });
      if (!path) throw new Unreachable();
      uploaded.set(id, path);
      return path;
    } catch (error) {
      const unusable = isFinal(error) && ['invalid_input', 'too_large'].includes(error.code);
      throw unusable ? new UnusablePhoto(id, error.message) : error;
    }
  };

  /** Takes an op off the phone. Its photos go second, so no op is ever left without them. */
  const clear = async ({ id, photo_ids }: PendingOp) => {
    await store.remove(id);
    for (const photoId of photo_ids) uploaded.delete(photoId);
    await Promise.allSettled(photo_ids.map(photos.remove));
  };

  const tripOps = ({ payload }: PendingOp) =>
    store.view.getState().byTrip.get(payload.trip_id) ?? [];

  const record = async (op: PendingOp, yard: YardApi) => {
    const { id, payload } = op;
    const photo_paths = [];
    for (const photoId of op.photo_ids) {
      photo_paths.push(uploaded.get(photoId) ?? (await upload(yard, photoId, payload.trip_id)));
    }
    const discarded = !tripOps(op).some((queued) => queued.id === id);
    if (discarded) return undefined;

    // "Now" is left unsaid, so that the server can rein in a fast clock rather than refuse it.
    const occurred_at = payload.occurred_at === payload.captured_at ? null : payload.occurred_at;
    return yard.recordEvent({ ...payload, id, occurred_at, photo_paths });
  };

  const deliver = async (op: PendingOp, yard: YardApi) => {
    const receipt = await record(op, yard).catch(async (error: unknown) => {
      if (!(error instanceof UnusablePhoto)) throw error;
      // Another tab may have sent the event and cleared its photos.
      const { trip, events } = await yard.tripRecord(op.payload.trip_id);
      const event = events.find(({ id }) => id === op.id);
      if (!event) throw error;
      return { trip, event };
    });
    if (receipt === undefined) return;
    if (receipt?.event?.id !== op.id) throw new Unreachable();

    parts.onAccepted(receipt);
    // Before the op goes: if the app dies here, the repeat brings the same version back.
    for (const { id: laterId, trip_version } of versionsAfter(receipt.event, tripOps(op))) {
      await store.amend(laterId, (later) => ({ payload: { ...later.payload, trip_version } }));
    }
    await clear(op);
  };

  /** Resolves to whether the trip's queue can move on at once; if not, it should rest first. */
  const attempt = async (op: PendingOp, token: string) => {
    try {
      await deliver(op, api.actAs(token));
      return true;
    } catch (error) {
      if (error instanceof Refusal && error.code === 'unauthorized') {
        await keyring.drop(token);
        return true;
      }
      // The answer says nothing of an op that was changed while the request travelled.
      const amended = await store.amend(op.id, (stored) =>
        shallow(stored.payload, op.payload) ? setback(stored, error) : {},
      );
      if (amended?.state === 'failed') {
        for (const photoId of op.photo_ids) uploaded.delete(photoId);
        parts.onFailed(amended);
      }
      return amended?.state !== 'pending';
    }
  };

  return { attempt, clear };
};
