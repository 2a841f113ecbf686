import {
  eventFieldsOf,
  takesField,
  unitOf,
  type EventFields,
  type Instant,
  type Trip,
  type User,
} from '@outgate/domain';

/** The prefix of every key that the queue stores. */
export const QUEUE_KEYS = 'outgate.queue.';

/** Raise this when the stored shape changes, and teach `readOp` to open the older one. */
export const OP_FORMAT = 2;

/**
 * An event as `POST /events` takes it, but for its photos, which get their paths on the way. One
 * that an earlier release queued lacks the fields that were added since.
 */
export interface QueuedEvent extends Partial<Omit<EventFields, 'photo_paths'>> {
  /** Null for an event with no trip, which goes to `POST /yard-events`. */
  trip_id: string | null;
  type_key: string;
  /** The version that a step expects to find, or that a send to a dock saw. Others carry none. */
  trip_version: number | null;
  occurred_at: Instant;
  captured_at: Instant;
}

/** The fields of a queued event. Any that its kind's form does not ask for is empty. */
export const queuedFields = (typeKey: string, entered: Partial<EventFields>) => {
  const { photo_paths: _, ...fields } = eventFieldsOf(entered, (name) => takesField(typeKey, name));
  return fields;
};

export type SeenTrip = Pick<Trip, 'code' | 'unit_plate' | 'status' | 'revision' | 'updated_at'> &
  Partial<Pick<Trip, 'driver_name'>>;

/** A queued event, as it is stored. */
export interface PendingOp {
  format: 1 | typeof OP_FORMAT;
  /** The event's own id, by which the server knows a repeat. */
  id: string;
  kind: 'event';
  payload: QueuedEvent;
  photo_ids: string[];
  /** In whose name it is sent. */
  owner: Pick<User, 'id' | 'name'>;
  /** Who captured it, once it has been taken over or kept as a note. */
  author?: PendingOp['owner'];
  center_id: string;
  /**
   * The trip as its owner last saw it confirmed: enough to name it with no cache, and to tell what
   * changed. Only `status` follows what the server has said since.
   */
  trip: SeenTrip | null;
  /** For a move to another dock: the step that had started loading, if that was still queued. */
  queued_start_id?: string;
  /** Copied at capture, so that the queue can be shown while another center is open. */
  type_label: string;
  dock_label: string | null;
  timezone: string;
  state: 'pending' | 'failed';
  attempts: number;
  last_error: string | null;
  /**
   * What a retry must change to succeed. For `photo`, the bad photo is last in `photo_ids`. For
   * `trip`, the server does not have its trip.
   */
  remedy: 'version' | 'time' | 'photo' | 'owner' | 'trip' | null;
  /** Always later than the previous op's, even if the clock goes back. It orders the queue. */
  created_at: Instant;
}

export type TripOp = PendingOp & { trip: SeenTrip; payload: { trip_id: string } };

export const hasTrip = (op: PendingOp): op is TripOp => op.trip !== null;

export const isArrival = (op: PendingOp) => op.payload.type_key === 'arrival';

/** What a form hands to the queue. */
export type Capture = Omit<
  PendingOp,
  'format' | 'kind' | 'state' | 'attempts' | 'last_error' | 'remedy' | 'created_at'
>;

export const NO_FAILURE = { state: 'pending', last_error: null, remedy: null } as const;

export const authorOf = ({ author, owner }: PendingOp) => author ?? owner;

/** What follows an event's name in a message: ` for MTY-1042`, or a visitor's plate. */
export const forSubject = ({ trip, payload }: Pick<PendingOp, 'trip' | 'payload'>) => {
  const subject = trip?.code ?? payload.seen?.unit_plate;
  return subject ? ` for ${subject}` : '';
};

export const asSeen = (trip: Trip): SeenTrip => {
  const { code, status, revision, updated_at } = trip;
  const { unit_plate, driver_name } = unitOf(trip);
  return { code, unit_plate, driver_name, status, revision, updated_at };
};

/** Undefined for a format that this release cannot read. That op stays stored for one that can. */
export const readOp = (text: string | null) => {
  try {
    const op = JSON.parse(text ?? 'null') as PendingOp | null;
    // Format 1 differs only in that every event has a trip.
    return op && [1, OP_FORMAT].includes(op.format) ? op : undefined;
  } catch {
    return undefined;
  }
};
