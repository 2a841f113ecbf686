import { pointsText } from './eventFields.ts';
import { eventName, statusSetBy, yardEventName } from './eventKinds.ts';
import type { EventFields, EventType, Flag, Trip, TripEvent, TripRecord } from './model.ts';
import { crossesGate, showsSideOfGate } from './presence.ts';
import { withoutSeals } from './seals.ts';
import { notAsPlanned, seenText, unitOf } from './seenUnit.ts';
import { YARD_STATUSES, hasReached, type TripStatus } from './statuses.ts';
import { nameKey } from './text.ts';
import { msBetween } from './time.ts';
import { lastEventSetting } from './timeline.ts';

/** An event as far as its flag needs it, whether it is stored or still queued. */
type FlagEvent = Pick<TripEvent, 'id' | 'type_key' | 'occurred_at' | 'recorded_by_name'> &
  Partial<EventFields>;

type TypeLabels = readonly Pick<EventType, 'key' | 'label'>[];

/** An event's trip with that event counted, and the last step that came before the event. */
interface OnTrip {
  trip: Trip;
  reached: TripStatus;
}

type Cause = Pick<Flag, 'kind' | 'title' | 'detail'>;

const cause = (kind: Flag['kind'], title: string, detail: string | null = null): Cause => ({
  kind,
  title,
  detail,
});

/** A flag's fixed wording: `Inspection failed: Floor, Roof`. */
export const flagWording = ({ title, detail }: Pick<Flag, 'title' | 'detail'>) =>
  detail ? `${title}: ${detail}` : title;

/** All that a flag says beneath its title. */
export const flagRemarks = ({ detail, note }: Flag) => [detail, note].filter(Boolean).join(' · ');

/** A whole flag on one line. */
export const flagText = (flag: Flag) => flagWording({ ...flag, detail: flagRemarks(flag) });

/** Whether a trip's billing was voided while later events kept it Billed or Departed. */
export const lacksBilling = ({ status, billed_at }: Pick<Trip, 'status' | 'billed_at'>) =>
  hasReached(status, 'billed') && billed_at === null;

const SEEN_WORDS = { unit_plate: 'plate', trailer_no: 'trailer', driver_name: 'driver' };

const causeOnTrip = ({ type_key, occurred_at, seen }: FlagEvent, { trip, reached }: OnTrip) => {
  switch (type_key) {
    case 'seal_replaced':
      return hasReached(reached, 'loaded') && cause('seal_replaced', 'Seal replaced');
    case 'departure':
      return trip.seal_mismatch && cause('seal_mismatch', 'Seal mismatch');
    case 'arrival':
    case 'gate:entry': {
      const others = notAsPlanned(trip, seen)
        .map(({ key }) => SEEN_WORDS[key])
        .join(', another ');
      return others !== '' && cause('not_as_planned', 'Not as planned', `Another ${others}`);
    }
    case 'gate:exit': {
      const wasCancelled = trip.cancelled_at !== null && trip.cancelled_at <= occurred_at;
      const hasCargo = hasReached(reached, 'loading') && reached !== 'departed' && !wasCancelled;
      return hasCargo && cause('left_without_departure', 'Left without departure');
    }
    default:
      return false;
  }
};

/** The flag that a live event calls for. With several causes, the first gives its title. */
export const flagRaisedBy = (
  event: FlagEvent,
  types: TypeLabels,
  onTrip?: OnTrip,
): Flag | undefined => {
  const failed = pointsText(event.checks ?? [], false);
  const typeName = (onTrip ? eventName : yardEventName)(event.type_key, types);
  const [first = event.raises_flag && cause('reported', typeName), second] = [
    onTrip && causeOnTrip(event, onTrip),
    failed !== '' && cause('check_failed', 'Inspection failed', failed),
  ].filter((found) => !!found);
  if (!first) return undefined;
  // Such a note may give a seal that was never entered as one.
  const isAboutSeal = event.type_key === 'seal_replaced' || event.type_key === 'departure';
  return {
    ...first,
    ...(second && { detail: [first.detail, flagWording(second)].filter(Boolean).join(' · ') }),
    event_id: event.id,
    note: event.note && !isAboutSeal ? withoutSeals(event.note, [event.seal_no]) : null,
    raised_at: event.occurred_at,
    raised_by_name: event.recorded_by_name,
  };
};

/** Flags as a trip holds them: oldest first, and with none of its seals in their notes. */
const asTripFlags = (flags: Flag[], seals: (string | null | undefined)[]) =>
  flags
    .map((flag) => ({ ...flag, note: flag.note && withoutSeals(flag.note, seals) }))
    .sort((a, b) => msBetween(b.raised_at, a.raised_at));

type History = Pick<TripRecord, 'trip' | 'events'>;

const unbilledFlags = ({ trip, events }: History): Flag[] => {
  const billing = lacksBilling(trip) && lastEventSetting(events, 'billed');
  if (!billing || !billing.voided_at || !billing.voided_by_name) return [];
  return [
    {
      ...cause('not_billed', 'Not billed'),
      event_id: billing.id,
      note: billing.void_reason,
      raised_at: billing.voided_at,
      raised_by_name: billing.voided_by_name,
    },
  ];
};

/** Several people may record one exit or return. It has one flag, unless they ask for their own. */
const sharesFlag = ({ type_key, raises_flag }: FlagEvent) => crossesGate(type_key) && !raises_flag;

/** Every flag that a trip's history calls for, cleared or not. A shared one is the first stored. */
const flagsCalledFor = ({ trip, events }: History, types: TypeLabels) => {
  const raised = new Map<string, { flag: Flag; revision: number }>();
  let reached: TripStatus = 'assigned';
  let lastMove: TripEvent | undefined;
  for (const event of events.filter(({ voided }) => !voided)) {
    const { id, type_key, seen, revision } = event;
    const flag = flagRaisedBy(event, types, { trip, reached });
    if (showsSideOfGate(type_key) && type_key !== lastMove?.type_key) lastMove = event;
    reached = statusSetBy(type_key) ?? reached;
    if (!flag) continue;

    const said = nameKey(flagWording(flag) + seenText(seen ?? {}));
    const key = sharesFlag(event) ? `${lastMove?.id} ${said}` : id;
    if (revision < (raised.get(key)?.revision ?? Infinity)) raised.set(key, { flag, revision });
  }
  return [...unbilledFlags({ trip, events }), ...[...raised.values()].map(({ flag }) => flag)];
};

const isAmong = (others: readonly { event_id: string }[], flag: Flag) =>
  others.some(({ event_id }) => event_id === flag.event_id);

/**
 * A trip's flags after a write. Only what the write brought about is raised, so neither a cleared
 * flag nor an event that is older than flags comes up again. A flag outlasts later edits and steps,
 * unless the trip is billed again or its seals turn out to match.
 */
export const flagsAfter = (before: TripRecord, after: TripRecord, types: TypeLabels) => {
  const calledFor = flagsCalledFor(after, types);
  const stands = (flag: Flag) =>
    flag.kind === 'not_billed' || flag.kind === 'seal_mismatch'
      ? isAmong(calledFor, flag)
      : after.events.some(({ id, voided }) => id === flag.event_id && !voided);
  const kept = before.trip.flags.filter(stands);
  const known = after.events === before.events ? calledFor : flagsCalledFor(before, types);
  const raised = calledFor.filter((flag) => !isAmong([...known, ...kept], flag));
  return asTripFlags(
    [...kept, ...raised].filter((flag) => !isAmong(after.clearings, flag)),
    after.events.map(({ seal_no }) => seal_no),
  );
};

/** Whether a queued exit or return is one that the trip already shows, and has a flag for. */
const isFlaggedAlready = (trip: Trip, event: FlagEvent, flag: Flag) =>
  sharesFlag(event) &&
  trip.inside === (event.type_key === 'gate:entry') &&
  notAsPlanned(unitOf(trip), event.seen).length === 0 &&
  trip.flags.some((other) => flagWording(other) === flagWording(flag));

/** The flags of a trip that shows all that a queued event did to it, but for moving its unit. */
export const flagsWithQueued = (trip: Trip, event: FlagEvent, types: TypeLabels) => {
  const reached = YARD_STATUSES.findLast((status) => {
    const since = trip[`${status}_at`];
    return since !== null && since <= event.occurred_at;
  });
  const flag = flagRaisedBy(event, types, { trip, reached: reached ?? 'assigned' });
  const isNew = flag && !isAmong(trip.flags, flag) && !isFlaggedAlready(trip, event, flag);
  const flags = isNew ? [...trip.flags, flag] : trip.flags;
  return asTripFlags(flags, [trip.seal_no, trip.expected_seal]);
};
