import type { Day, Instant, Trip } from '../model.ts';
import type { Currency } from '../money.ts';
import type { OpenStatus, TripStatus } from '../statuses.ts';
import type { EarlierPeriod, Period } from './period.ts';

/** The first items of a list that may be too long to send whole. */
export interface Listing<Item> {
  total: number;
  items: Item[];
}

type TripMention = Pick<Trip, 'id' | 'code' | 'unit_plate' | 'carrier'>;

export interface LateTrip extends TripMention {
  /** The stage that it is late in, or the longest of those that it finished over the limit. */
  stage: OpenStatus;
  minutes: number;
}

export type FlaggedTrip = TripMention & Pick<Trip, 'expected_seal' | 'seal_no'> & { day: Day };

/** Minutes are rounded to the nearest, and are null when no trip finished the stage. */
export interface StageFigures {
  stage: OpenStatus;
  /** How many trips finished it with neither end voided. */
  trips: number;
  average_minutes: number | null;
  median_minutes: number | null;
  p90_minutes: number | null;
  /** How many trips are in it past today's threshold. */
  late_now: number;
  /** How many finished it past the threshold then in force. */
  over_limit: number;
}

export interface VisitFigures {
  trips: number;
  pallets: number;
  /** Of the units that arrived, the share that did so by the planned loading time. */
  on_time_percent: number | null;
  /** From arrival to departure. */
  average_on_site_minutes: number | null;
  detention_minutes: number;
}

export type CarrierFigures = VisitFigures & { carrier: string };

export interface BilledTotal {
  currency: Currency;
  trips: number;
  amount_minor: number;
}

/** A trip counts on the day it departed or was cancelled, and an open one counts today. */
export interface Report extends Period {
  center_id: string;
  as_of: Instant;
  trips: number;
  statuses: { status: TripStatus; trips: number }[];
  stages: StageFigures[];
  /** Every day of the range. */
  departures: { day: Day; trips: number }[];
  departed: VisitFigures;
  departed_before: VisitFigures & EarlierPeriod;
  /** Longest first. */
  late_now: Listing<LateTrip>;
  /** Longest first. */
  over_limit: Listing<LateTrip>;
  /** Trips that left with the wrong seal, latest first. */
  flagged: Listing<FlaggedTrip>;
  /** The `departed` figures by carrier, busiest first. */
  carriers: Listing<CarrierFigures>;
  /** Live events that occurred in the range, whichever day their trip counts on. */
  events: { key: string; label: string; events: number }[];
  /** Live billings of the trips that were not cancelled. */
  billed: BilledTotal[];
}
