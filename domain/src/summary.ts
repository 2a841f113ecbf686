import { dockEventOf } from './docks.ts';
import { STEPS, type SystemEventKey } from './eventKinds.ts';
import type { TripEvent } from './model.ts';
import { presenceOf, type TripStanding } from './presence.ts';
import { sealsOf } from './seals.ts';
import { exceeds, stageMinutes } from './stages.ts';

const lastOf = (events: readonly TripEvent[], ...keys: SystemEventKey[]) =>
  events.findLast((event) => keys.some((key) => key === event.type_key));

/** What a trip's row says about its events, which come in timeline order. */
export const summarize = (events: readonly TripEvent[], trip: TripStanding) => {
  const live = events.filter((event) => !event.voided);
  const timeOf = (key: SystemEventKey) => lastOf(live, key)?.occurred_at ?? null;
  const times = {
    assigned_at: timeOf('trip_assigned'),
    arrived_at: timeOf('arrival'),
    loading_at: timeOf('loading_start'),
    loaded_at: timeOf('loading_end'),
    billed_at: timeOf('billing'),
    departed_at: timeOf('departure'),
  };
  const overLimit = STEPS.filter((step) =>
    exceeds(stageMinutes(times, step), lastOf(live, step.key)?.limit_minutes ?? null),
  );
  const billing = trip.status === 'billed' ? lastOf(live, 'billing')?.billing : null;
  const dock = dockEventOf(events, trip);
  return {
    ...times,
    dock_id: dock?.dock_id ?? null,
    dock_label: dock?.dock_label ?? null,
    ...presenceOf(events, trip),
    ...sealsOf(live),
    pallet_count: lastOf(live, 'loading_end')?.pallet_count ?? null,
    billed_document_no: billing?.document_no ?? null,
    over_limit: overLimit.map((step) => step.from),
  };
};
