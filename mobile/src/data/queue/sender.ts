import {
  Refusal,
  notAfter,
  stepOf,
  stepsSkipped,
  type PhotoOwner,
  type Trip,
  type TripEvent,
} from '@outgate/domain';
import type { YardApi } from '../../api/Api';
import { Unreachable } from '../../api/Unreachable';
import type { QueueDependencies } from './dependencies';
import type { OpStore } from './opStore';
import { hasTrip, type PendingOp, type TripOp } from './pendingOp';
import type { TokenStore } from './tokenStore';

/** A photo that can never be sent: the server refuses it, or its file is gone. */
class UnusablePhoto extends Error {
  readonly photoId: string;

  constructor(photoId: string, message: string) {
    super(message);
    this.photoId = photoId;
  }
}

/** Trips are never deleted, but a restore from a backup loses the newest. */
class MissingTrip extends Error {}

/** Whether the server refused the request itself, so that a retry would get the same answer. */
const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && error.code !== 'too_many_requests';

const remedyFor = ({ code, fields }: Refusal) => {
  if (code === 'version_mismatch' || code === 'invalid_transition') return 'version';
  if (code === 'forbidden' || code === 'not_found') return 'owner';
  return fields?.occurred_at || fields?.captured_at ? 'time' : null;
};

const afterError = (op: PendingOp, error: unknown): Partial<PendingOp> => {
  const tried = {
    attempts: op.attempts + 1,
    last_error: error instanceof Error ? error.message : String(error),
  };
  if (error instanceof UnusablePhoto) {
    const photo_ids = [...op.photo_ids.filter((id) => id !== error.photoId), error.photoId];
    return { ...tried, state: 'failed', remedy: 'photo', photo_ids };
  }
  if (error instanceof MissingTrip) return { ...tried, state: 'failed', remedy: 'trip' };
  if (!isFinal(error)) return tried;
  if (error.code === 'not_found') tried.last_error = `${op.owner.name} is no longer in this center`;
  return { ...tried, state: 'failed', remedy: remedyFor(error) };
};

/** The server also answers "not found" to someone who has lost the trip's center. */
const lacksTrip = async (error: unknown, op: TripOp, yard: YardApi) =>
  isFinal(error) &&
  error.code === 'not_found' &&
  (await yard.me()).centers.some(({ id }) => id === op.center_id);

/**
 * The version that a later step should expect after an accepted one, if higher than it expects now.
 */
const raisedVersion = (accepted: TripEvent, { payload }: PendingOp) => {
  const reached = stepOf(accepted.type_key)?.to;
  const skipped = reached ? stepsSkipped(reached, payload.type_key) : -1;
  const version = accepted.trip_version + skipped;
  return skipped >= 0 && version > (payload.trip_version ?? 0) ? version : undefined;
};

/**
 * The version to send. A dock move captured after a queued loading start could not know that step's
 * version. It counts as having seen the stored start, unless that is another event, later than the
 * move.
 */
const versionSeen = async ({ payload, queued_start_id }: PendingOp, yard: YardApi) => {
  if (!queued_start_id || !payload.trip_id) return payload.trip_version;
  const { trip, events } = await yard.tripRecord(payload.trip_id);
  const start = events.findLast(({ type_key, voided }) => type_key === 'loading_start' && !voided);
  if (!start || start.id === queued_start_id) return trip.version;
  // The server may have dated a start just after its capture, to follow the arrival.
  const startedAt = notAfter(start.captured_at, start.occurred_at);
  return startedAt > payload.occurred_at ? start.trip_version - 1 : trip.version;
};

/** The queue's calls to the server. Each makes one try, and resolves to whether its work is done. */
export const createSender = (store: OpStore, tokens: TokenStore, deps: QueueDependencies) => {
  const { api, photos } = deps;
  // Photos already uploaded, so that a retry skips them. Sending one twice is harmless.
  const uploaded = new Map<string, string>();

  const upload = async (yard: YardApi, id: string, owner: PhotoOwner) => {
    const file = await photos.open(id);
    if (!file) throw new UnusablePhoto(id, 'A photo is no longer on this device');
    try {
      const { path } = await yard.uploadPhoto({ ...owner, id, file });
      if (!path) throw new Unreachable();
      uploaded.set(id, path);
      return path;
    } catch (error) {
      const unusable = isFinal(error) && ['invalid_input', 'too_large'].includes(error.code);
      throw unusable ? new UnusablePhoto(id, error.message) : error;
    }
  };

  /** Removes an op, and only then its photos, so that no op is ever left without them. */
  const clear = async ({ id, photo_ids }: PendingOp) => {
    await store.remove(id);
    for (const photoId of photo_ids) uploaded.delete(photoId);
    await Promise.allSettled(photo_ids.map(photos.remove));
  };

  const record = async (op: PendingOp, yard: YardApi) => {
    const { id, center_id } = op;
    const { trip_id, trip_version: _, ...payload } = op.payload;
    const photoOwner = trip_id ? { trip_id } : { center_id };
    const photo_paths = [];
    for (const photoId of op.photo_ids) {
      photo_paths.push(uploaded.get(photoId) ?? (await upload(yard, photoId, photoOwner)));
    }
    const trip_version = await versionSeen(op, yard);
    const discarded = !store.opsOf(trip_id).some((queued) => queued.id === id);
    if (discarded) return undefined;

    // "Now" is sent as null, so that the server clamps a fast clock's time rather than refuse it.
    const occurred_at = payload.occurred_at === payload.captured_at ? null : payload.occurred_at;
    const event = { ...payload, id, occurred_at, photo_paths };
    return trip_id
      ? yard.recordEvent({ ...event, trip_id, trip_version })
      : yard.recordYardEvent({ ...event, center_id });
  };

  /** Updates a trip's ops with its status, and with the version that follows an accepted step. */
  const catchUp = async ({ id, status }: Trip, accepted?: TripEvent) => {
    for (const op of store.opsOf(id)) {
      const trip_version = accepted && raisedVersion(accepted, op);
      if (op.id === accepted?.id || (op.trip?.status === status && !trip_version)) continue;
      await store.amend(op.id, ({ trip, payload }) => ({
        trip: trip && { ...trip, status },
        payload: { ...payload, ...(trip_version && { trip_version }) },
      }));
    }
  };

  const deliver = async (op: PendingOp, yard: YardApi) => {
    const receipt = await record(op, yard).catch(async (error: unknown) => {
      if (!hasTrip(op)) throw error;
      if (await lacksTrip(error, op, yard)) {
        throw new MissingTrip('The server does not have this trip');
      }
      if (!(error instanceof UnusablePhoto)) throw error;
      // Another tab may have sent the event and cleared its photos.
      const { trip, events } = await yard.tripRecord(op.payload.trip_id);
      const event = events.find(({ id }) => id === op.id);
      if (!event) throw error;
      return { trip, event };
    });
    if (receipt === undefined) return;
    if (receipt?.event?.id !== op.id) throw new Unreachable();

    deps.onAccepted(receipt);
    // Before the op is removed: if the app is killed here, the resend returns the same version.
    if (receipt.trip) await catchUp(receipt.trip, receipt.event);
    await clear(op);
  };

  /** Makes a call under a session, and forgets the session if the server says that it has ended. */
  const under = async (token: string, call: (yard: YardApi) => Promise<void>) => {
    try {
      await call(api.actAs(token));
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'unauthorized')) throw error;
      await tokens.drop(token);
    }
  };

  return {
    clear,

    send: async (op: PendingOp, token: string) => {
      try {
        await under(token, (yard) => deliver(op, yard));
        return true;
      } catch (error) {
        // The error does not apply to an op that was changed while the request was in flight.
        const amended = await store.amend(op.id, (stored) =>
          stored.state === 'pending' &&
          JSON.stringify(stored.payload) === JSON.stringify(op.payload)
            ? afterError(stored, error)
            : {},
        );
        if (amended?.state === 'failed') {
          for (const photoId of op.photo_ids) uploaded.delete(photoId);
          deps.onFailed(amended);
        }
        return amended?.state !== 'pending';
      }
    },

    /**
     * Always resolves to false, so that it repeats for as long as one of the trip's events is held.
     */
    checkTrip: async (tripId: string, token: string) => {
      await under(token, async (yard) => catchUp((await yard.tripRecord(tripId)).trip));
      return false;
    },

    endSession: async (token: string) => {
      await under(token, (yard) => yard.closeSession().then(() => tokens.drop(token)));
      return true;
    },
  };
};
