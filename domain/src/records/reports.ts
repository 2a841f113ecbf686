import * as z from 'zod';
import { CURRENCIES } from '../money.ts';
import { OPEN_STATUSES, TRIP_STATUSES } from '../statuses.ts';
import { eventShape } from './events.ts';
import { clearingShape, flagShape } from './flags.ts';
import { day, id, instant, text } from './values.ts';

const count = z.int();
const stage = z.enum(OPEN_STATUSES);

/** The first items of a list that may be too long to send whole. */
const listingOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ total: count, items: z.array(item) });

const tripMention = z.object({ id, code: text, unit_plate: text, carrier: text });

const stageTime = z.object({ stage, minutes: count });

const lateTrip = tripMention.extend(stageTime.shape);

/** Its `stage` is the one that was asked for, or else the longest of its overruns. */
const overrunTrip = lateTrip.extend({
  overruns: z.array(stageTime).describe('Every stage that it finished over the limit'),
});

const sealMismatch = tripMention.extend({
  day,
  expected_seal: text.nullable(),
  seal_no: text.nullable(),
});

/** Minutes are rounded to the nearest, and are null when no trip finished the stage. */
const stageFigures = z.object({
  stage,
  /** How many trips finished it with neither end voided. */
  trips: count,
  average_minutes: count.nullable(),
  median_minutes: count.nullable(),
  p90_minutes: count.nullable(),
  /** How many trips are in it past today's threshold. */
  late_now: count,
  /** How many finished it past the threshold then in force. */
  over_limit: count,
});

const visitFigures = z.object({
  trips: count,
  pallets: count,
  /** Of the units that arrived, the share that did so by the planned loading time. */
  on_time_percent: count.nullable(),
  /** From arrival to departure. */
  average_on_site_minutes: count.nullable(),
  detention_minutes: count,
});

const carrierFigures = visitFigures.extend({
  carrier: text,
  turned_away: count.describe('Units turned away on the report’s trips, whatever their status'),
});

const billedTotal = z.object({ currency: z.enum(CURRENCIES), trips: count, amount_minor: count });

/** A trip counts on the day it departed or was cancelled, and an open one counts today. */
export const reportShape = z
  .object({
    center_id: id,
    from: day,
    to: day,
    carrier: text.nullable().describe('The carrier that it is narrowed to'),
    late_stage: stage.nullable().describe('The stage that over_limit is narrowed to'),
    as_of: instant,
    trips: count,
    statuses: z.array(z.object({ status: z.enum(TRIP_STATUSES), trips: count })),
    stages: z.array(stageFigures),
    /** Every day of the range. */
    departures: z.array(z.object({ day, trips: count })),
    departed: visitFigures,
    departed_before: visitFigures.extend({ from: day, to: day, until: instant.nullable() }),
    /** Longest first. */
    late_now: listingOf(lateTrip),
    /** Longest first. */
    over_limit: listingOf(overrunTrip),
    /** Trips that left with the wrong seal, latest first. */
    flagged: listingOf(sealMismatch),
    /** The `departed` figures by carrier, busiest first. */
    carriers: listingOf(carrierFigures),
    /** Live events that occurred in the range, whichever day their trip counts on. */
    events: z.array(z.object({ key: text, label: text, events: count })),
    /** Live billings of the trips that were not cancelled. */
    billed: z.array(billedTotal),
  })
  .meta({ id: 'Report' });

/** An event as the log lists it. With no trip, it has no code or carrier. */
export const loggedEventShape = eventShape
  .omit({ limit_minutes: true, trip_version: true, revision: true })
  .extend({
    trip_id: id.nullable(),
    trip_code: text.nullable(),
    carrier: text.nullable(),
    unit_plate: text.nullable().describe('As the gate had seen it by then, or else as planned'),
    flag: flagShape.nullable().describe('The flag that it raised, while that stands'),
    clearing: clearingShape.nullable().describe('Set once its flag is cleared'),
  })
  .meta({ id: 'LoggedEvent' });

export type LoggedEvent = z.infer<typeof loggedEventShape>;
export type OverrunTrip = z.infer<typeof overrunTrip>;
export type Listing<Item> = z.infer<ReturnType<typeof listingOf<z.ZodType<Item>>>>;
export type LateTrip = z.infer<typeof lateTrip>;
export type StageFigures = z.infer<typeof stageFigures>;
export type VisitFigures = z.infer<typeof visitFigures>;
export type CarrierFigures = z.infer<typeof carrierFigures>;
export type BilledTotal = z.infer<typeof billedTotal>;
export type Report = z.infer<typeof reportShape>;
