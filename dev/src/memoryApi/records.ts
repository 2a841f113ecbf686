import {
  instantAt,
  type AdminLogEntry,
  type ApiKey,
  type Center,
  type Dock,
  type EventType,
  type Instant,
  type Threshold,
  type TripRecord,
  type User,
  type YardEvent,
  type YardRecord,
} from '@outgate/domain';

export interface RecordOptions {
  /** The server's clock, in epoch milliseconds. */
  now?: () => number;
  /** Makes UUIDs. By default they count up, so that a run can be repeated. */
  newId?: () => string;
}

const countingIds = () => {
  let count = 0;
  return () => `00000000-0000-4000-a000-${String(++count).padStart(12, '0')}`;
};

/** What the real server keeps in its database and photo folder. */
export const emptyRecords = ({ now = () => Date.now(), newId = countingIds() }: RecordOptions) => ({
  now: () => instantAt(now()),
  newId,
  centers: [] as Center[],
  users: [] as User[],
  docks: [] as Dock[],
  event_types: [] as EventType[],
  thresholds: [] as Threshold[],
  adminLog: [] as AdminLogEntry[],
  /** By trip id. */
  trips: new Map<string, TripRecord>(),
  /** By event id. */
  yardEvents: new Map<string, YardEvent>(),
  /** The trips and events that have a stay, by id. */
  stays: new Map<string, YardRecord>(),
  /** By path. */
  photos: new Map<string, { trip_id?: string; center_id: string; uri: string }>(),
  /** By token. */
  sessions: new Map<string, { user_id: string; expires_at: Instant }>(),
  /** By token. */
  keys: new Map<string, ApiKey>(),
});

export type Records = ReturnType<typeof emptyRecords>;

export const inCenter = <Item extends { center_id: string }>(items: Item[], centerId: string) =>
  items.filter((item) => item.center_id === centerId);

export const withId = <Item extends { id: string }>(items: Item[], id: string) =>
  items.find((item) => item.id === id);

export const recordsIn = ({ trips }: Records, centerId: string) =>
  [...trips.values()].filter(({ trip }) => trip.center_id === centerId);

export const tripsIn = (records: Records, centerId: string) =>
  recordsIn(records, centerId).map(({ trip }) => trip);

export const yardEventsIn = ({ yardEvents }: Records, centerId: string) =>
  inCenter([...yardEvents.values()], centerId);

export const staffOf = ({ users }: Records, centerId: string) =>
  users.filter((user) => user.center_ids.includes(centerId));

/** The cursor is the id of the last row shown. */
export const pageOf = <Item extends { id: string }>(
  all: Item[],
  { cursor, limit }: { cursor?: string; limit: number },
) => {
  const rest = all.slice(all.findIndex(({ id }) => id === cursor) + 1);
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return { items: rest.slice(0, limit), next_cursor: last?.id ?? null };
};

const holdsFile = (value: unknown) => ['file', 'bytes'].some((field) => field in Object(value));

/** A deep copy, as if the value had been sent as JSON. Files are passed as they are. */
export const copyOf = <Value>(value: Value): Value =>
  value === undefined || holdsFile(value) ? value : (JSON.parse(JSON.stringify(value)) as Value);
