import type { SystemEventKey } from './eventTypes.ts';
import type { TripEvent } from './model.ts';
import { sealsOf } from './seals.ts';
import { exceeds, stageMinutes } from './stages.ts';
import { STEPS, hasReached, type TripStatus } from './statuses.ts';
import { setterOf } from './timeline.ts';

const lastOf = (events: readonly TripEvent[], ...keys: SystemEventKey[]) =>
  events.findLast((event) => keys.some((key) => key === event.type_key));

const dockOf = (events: readonly TripEvent[], status: TripStatus) => {
  // A loading start that was voided without rolling the trip back still says where the unit is.
  const loadingStart = hasReached(status, 'loading') && setterOf(events, 'loading');
  const standing = events.filter((event) => !event.voided || event === loadingStart);
  const event = lastOf(standing, 'dock_assigned', 'loading_start');
  return { dock_id: event?.dock_id ?? null, dock_label: event?.dock_label ?? null };
};

/** What a trip's row says about its events, which come in timeline order. */
export const summarize = (events: readonly TripEvent[], status: TripStatus) => {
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
  return {
    ...times,
    ...dockOf(events, status),
    ...sealsOf(live),
    pallet_count: lastOf(live, 'loading_end')?.pallet_count ?? null,
    over_limit: overLimit.map((step) => step.from),
  };
};
