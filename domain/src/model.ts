import type { Currency } from './money.ts';
import type { Role } from './roles.ts';
import type { OpenStatus, TripStatus } from './statuses.ts';

/** A moment in `toISOString()` form, so that comparing the text compares the time. */
export type Instant = string;

/** A calendar day in no time zone: `YYYY-MM-DD`. */
export type Day = string;

export interface Center {
  id: string;
  code: string;
  name: string;
  timezone: string;
  /** How long a unit may stay before detention starts. */
  free_minutes: number;
  active: boolean;
}

export interface User {
  id: string;
  /** The work email, trimmed and in lower case. */
  external_subject: string;
  name: string;
  role: Role;
  center_ids: string[];
  active: boolean;
}

export type Actor = Pick<User, 'id' | 'name' | 'role'>;

export interface Dock {
  id: string;
  center_id: string;
  label: string;
  active: boolean;
  /** Events captured before this still name the dock when they sync. */
  deactivated_at: Instant | null;
}

export interface EventType {
  id: string;
  center_id: string;
  key: string;
  label: string;
  is_system: boolean;
  requires_photo: boolean;
  /** When a supervisor turned `requires_photo` on; events captured earlier are excused. */
  photo_required_at: Instant | null;
  active: boolean;
  deactivated_at: Instant | null;
}

export interface Threshold {
  center_id: string;
  status: OpenStatus;
  /** Null when deactivated: the status is never late. */
  max_minutes: number | null;
  /** While it is deactivated, the minutes that it had before. */
  last_minutes: number | null;
}

/** What supervisors set up for a center. */
export interface YardSetup {
  docks: Dock[];
  event_types: EventType[];
  thresholds: Threshold[];
}

/** What Traffic types in, and may edit. */
export interface TripPlan {
  destination: string;
  carrier: string;
  unit_plate: string;
  trailer_no: string | null;
  driver_name: string;
  planned_load_at: Instant;
  notes: string | null;
}

/** When each status was reached; null if it has not been, or its event is voided. */
export type StageTimes = Record<`${TripStatus}_at`, Instant | null>;

/** A trip with the summary of its events, so that lists and reports never replay them. */
export interface Trip extends TripPlan, StageTimes {
  id: string;
  center_id: string;
  code: string;
  status: TripStatus;
  status_since: Instant;
  dock_id: string | null;
  dock_label: string | null;
  /** The seal last recorded on the unit. */
  seal_no: string | null;
  /** The seal it should leave with: from loading end, or a later replacement. */
  expected_seal: string | null;
  seal_mismatch: boolean;
  pallet_count: number | null;
  /** Finished stages that ran past the threshold then in force. */
  over_limit: OpenStatus[];
  cancel_reason: string | null;
  created_by: string;
  created_at: Instant;
  updated_at: Instant;
  /** Rises on a status change, an edit or a cancellation. Status events and edits carry it. */
  version: number;
  /** Rises on every write, so it tells the newer of two copies. */
  revision: number;
}

export interface BillingFields {
  document_no: string;
  amount_minor: number;
  currency: Currency;
  document_date: Day;
}

/** Shares its id with its `billing` event. */
export interface Billing extends BillingFields {
  id: string;
  trip_id: string;
  recorded_by: string;
}

/** What a person enters on an event form. */
export interface EventFields {
  note: string | null;
  seal_no: string | null;
  pallet_count: number | null;
  dock_id: string | null;
  photo_paths: string[];
}

export interface TripEvent extends EventFields {
  id: string;
  trip_id: string;
  type_key: string;
  occurred_at: Instant;
  /** When Save was tapped. */
  captured_at: Instant;
  /** When the server stored it. */
  synced_at: Instant;
  recorded_by: string;
  recorded_by_name: string;
  dock_label: string | null;
  billing: BillingFields | null;
  /** The threshold in force for the stage that this event ended. */
  limit_minutes: number | null;
  /** The trip's version once this event was accepted. For a send to a dock, the one it saw. */
  trip_version: number;
  /** The trip's revision once this event was accepted. */
  revision: number;
  voided: boolean;
  void_reason: string | null;
  voided_at: Instant | null;
  voided_by: string | null;
  voided_by_name: string | null;
}

export interface FieldChange {
  field: keyof TripPlan | keyof BillingFields;
  from: string | number | null;
  to: string | number | null;
}

/** A line of the timeline that is not an event, and cannot be voided. */
export interface TripChange {
  kind: 'edit' | 'cancellation' | 'billing_correction';
  /** The trip's revision once this change was made. */
  revision: number;
  made_at: Instant;
  made_by: string;
  made_by_name: string;
  reason: string | null;
  fields: FieldChange[];
}

/** Everything known about one trip. Events are in timeline order; `billing` is the live one. */
export interface TripRecord {
  trip: Trip;
  events: TripEvent[];
  changes: TripChange[];
  billing: Billing | null;
}

/** What a recent trip offers to a new one. */
export type TripSuggestion = Omit<TripPlan, 'planned_load_at' | 'notes'>;

export interface AdminLogEntry {
  id: string;
  center_id: string;
  made_at: Instant;
  /** Null when the operator's command made the change. */
  made_by_name: string | null;
  subject: 'center' | 'dock' | 'event_type' | 'threshold' | 'user';
  /** The dock's label, the person's name, the threshold's status, and so on. */
  subject_name: string;
  action: 'added' | 'changed' | 'sessions_ended' | 'sign_in_limits_cleared';
  before: Record<string, unknown> | null;
  after: Record<string, unknown> | null;
}

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

/** A person and the active centers they work in. */
export interface Identity {
  user: User;
  centers: Center[];
}

export interface Session extends Identity {
  token: string;
  expires_at: Instant;
}
