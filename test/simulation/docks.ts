import assert from 'node:assert/strict';
import type { TripRecord } from '@outgate/domain';
import type { Ledger } from './ledger.ts';

/**
 * A unit is where its loading started, until someone who knows that it started moves it. This goes
 * by what people saw and when they really acted, not by the versions and times that were sent.
 */
export const requireTrueDock = (ledger: Ledger, { trip, events }: TripRecord) => {
  const acts = events
    .filter(({ dock_id }) => dock_id)
    .map((event) => ({
      trueTime: Date.parse(event.occurred_at),
      ...(ledger.entries.get(event.id) ?? ledger.deskSends.get(event.id)),
      event,
      isStart: event.type_key === 'loading_start',
    }));
  // With a wrong time or a start that was taken back, nobody can say which came last.
  const isUnclear = acts.some(
    ({ clockError, retimed, isStart, event }) => clockError || retimed || (isStart && event.voided),
  );
  if (isUnclear || !acts.some(({ isStart }) => isStart)) return;

  const last = acts
    .filter(({ isStart, sawLoading, event }) => isStart || (sawLoading && !event.voided))
    .sort((a, b) => a.trueTime - b.trueTime)
    .at(-1);
  assert.equal(
    trip.dock_label,
    last.event.dock_label,
    'a unit is shown at a dock that it is not at',
  );
  ledger.count(last.isStart ? 'stayedAtDock' : 'movedDock');
};
