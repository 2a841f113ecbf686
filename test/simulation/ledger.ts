import assert from 'node:assert/strict';
import type { MemoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { MINUTE, stepOf } from '@outgate/domain';

/** What really happened, kept apart from the queue, and the judge of what the queue made of it. */
export const createLedger = (server: MemoryApi) => {
  /** By event id, in the order captured. */
  const entries = new Map();
  /** Who raised each trip to each version: a phone, or the coordinator. */
  const writes = [];
  const brokenTrips = new Set();
  const counts = {};

  const count = (what) => void (counts[what] = (counts[what] ?? 0) + 1);
  const recordOf = ({ tripId }) => server.records.trips.get(tripId);
  const copiesOf = (entry) => recordOf(entry).events.filter(({ note }) => note?.includes(entry.id));
  const laneOf = (entry) =>
    [...entries.values()].filter(
      ({ phone, tripId }) => phone === entry.phone && tripId === entry.tripId,
    );
  const earlierThan = (entry) => laneOf(entry).slice(0, laneOf(entry).indexOf(entry));

  const requireRealConflict = (op) => {
    const entry = entries.get(op.id);
    const ofTrip = [...entries.values()].filter(({ tripId }) => tripId === entry.tripId);
    const changedUnseen = writes.some(
      ({ tripId, version, by }) =>
        tripId === entry.tripId && by !== entry.phone && version > entry.versionKnown,
    );
    const capturedTwice = ofTrip.some(
      (other) => other !== entry && stepOf(copiesOf(other)[0]?.type_key)?.key === entry.typeKey,
    );
    const lostItsFooting = earlierThan(entry).some(
      (earlier) => earlier.withdrawn || copiesOf(earlier)[0]?.voided,
    );
    // A person retried a failed event after capturing it again, moving the unit or going back a step.
    const wentBack = recordOf(entry).events.some(({ voided }) => voided);
    const overtakenByRetry = earlierThan(entry).some(
      ({ everStuck, typeKey }) =>
        everStuck && ([entry.typeKey, 'departure'].includes(typeKey) || wentBack),
    );
    const overtakenByNextShift = laneOf(entry)
      .slice(earlierThan(entry).length)
      .flatMap(copiesOf)
      .some(({ recorded_by, type_key }) => recorded_by !== entry.owner.id && stepOf(type_key));
    const impossibleTime =
      ofTrip.some(({ clockError }) => clockError !== 0) ||
      recordOf(entry).events.some(({ occurred_at }) => occurred_at > op.payload.occurred_at);
    const isReal =
      op.remedy === 'time'
        ? impossibleTime
        : changedUnseen ||
          capturedTwice ||
          lostItsFooting ||
          overtakenByRetry ||
          overtakenByNextShift ||
          entry.guessed;
    assert(
      isReal && op.remedy !== 'photo',
      `${entry.typeKey} failed over no conflict: ${op.last_error}`,
    );
  };

  const requireIntact = (entry, event) => {
    const photos = event.photo_paths.map((path) => server.records.photos.get(path).uri);
    assert.deepEqual(photos, entry.photos, 'stored without its photos');
    assert.equal(event.seal_no, entry.seal, 'stored without its seal');
    if (entry.withdrawn) return;
    if (event.recorded_by !== entry.owner.id) {
      assert(entry.everStuck && event.note.includes(entry.owner.name), 'stored as someone else’s');
      count('takenOver');
    }
    if (entry.clockError === 0 && !entry.retimed) {
      const drift = Math.abs(Date.parse(event.occurred_at) - entry.trueTime);
      assert(drift <= 2 * MINUTE, 'stored at the wrong time');
    }
    // Another person's event may have been left waiting for their next sign-in.
    const mayOvertake = [...earlierThan(entry), entry].some(
      ({ everStuck, owner }) => everStuck || owner.id !== entry.owner.id,
    );
    if (mayOvertake) return;
    const before = earlierThan(entry).flatMap(copiesOf);
    assert(
      before.every(({ revision }) => revision < event.revision),
      'stored out of order',
    );
  };

  const requireInPlainSight = (entry) => {
    const op = entry.phone.opsOf(entry.tripId).find(({ id }) => id === entry.id);
    assert(op, `a saved ${entry.typeKey} is lost`);
    const photos = op.photo_ids.map((id) => entry.phone.disk.photos.get(id)?.uri);
    assert.deepEqual(photos, entry.photos, 'queued without its photos');
    assert.equal(op.state, 'failed', 'left waiting on a closed trip');
    count('failed');
  };

  return {
    entries,
    /** By event id: when the coordinator sent a unit to a dock, and what they knew. */
    deskSends: new Map(),
    signedOut: [],
    recordOf,
    counts,
    count,
    brokenTrips,
    isBroken: (tripId) => brokenTrips.has(tripId),
    coordinatorWrote: (trip) => writes.push({ tripId: trip.id, version: trip.version }),

    stored: (event) => {
      const entry = entries.get(event.id);
      if (!entry || !stepOf(event.type_key)) return;
      writes.push({ tripId: entry.tripId, version: event.trip_version, by: entry.phone });
      // The rest of that phone's queue for the trip follows on from here.
      for (const other of laneOf(entry)) {
        other.versionKnown = Math.max(other.versionKnown, event.trip_version);
      }
    },

    failed: (op) => {
      entries.get(op.id).everStuck = true;
      const isRefusedMove = /^Sent to dock .* it is (Loaded|Billed)/.test(op.last_error);
      assert(!isRefusedMove, 'a move was refused with the unit still in the yard');
      requireRealConflict(op);
    },

    /** Every saved event is stored once with its photos, or in plain sight over a real conflict. */
    audit: () => {
      for (const entry of entries.values()) {
        const [event, ...doubles] = copiesOf(entry);
        assert.equal(doubles.length, 0, 'stored twice');
        assert(
          !(event && entry.save === 'refused'),
          'stored though the form said it was not saved',
        );
        if (event) requireIntact(entry, event);
        if (entry.save !== 'done') continue;
        count('saved');
        if (event) count(event.type_key === entry.typeKey ? 'stored' : 'keptAsNote');
        else if (entry.withdrawn === 'discarded') count('discarded');
        else requireInPlainSight(entry);
      }
    },
  };
};

export type Ledger = ReturnType<typeof createLedger>;
