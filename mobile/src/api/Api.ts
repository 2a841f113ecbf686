import type {
  AddedPerson,
  AdminLogEntry,
  ApiKey,
  Billing,
  Board,
  Center,
  Day,
  Dock,
  EventType,
  Identity,
  ImportAnswers,
  ImportReading,
  IssuedKey,
  LoggedEvent,
  Page,
  PhotoOwner,
  Report,
  Session,
  Threshold,
  TimeZoneTables,
  Trip,
  TripEvent,
  TripMatch,
  TripRecord,
  TripSuggestion,
  User,
  YardEvent,
} from '@outgate/domain';
import type {
  BillingCorrection,
  CenterEdit,
  DockEdit,
  DockRun,
  EventTypeEdit,
  LogQuery,
  LogRange,
  NewBilling,
  NewEvent,
  NewEventType,
  NewKey,
  NewTrip,
  NewUser,
  NewYardEvent,
  PageQuery,
  ReportQuery,
  ReportRange,
  SessionRequest,
  ThresholdEdit,
  TripEdit,
  TripSearch,
  UserEdit,
} from '@outgate/domain/schemas';

/** Everything the app asks of its server. A call fails with a `Refusal`, or as `Unreachable`. */
export interface Api {
  /** The page on which a person signs in. */
  signInUrl: (request: SignInRequest) => string;
  /** An address that answers 200 while the server is well. */
  healthUrl: string;
  openSession: (request: SessionRequest) => Promise<Session>;
  /** Calls made under one session. The queue sends each event under its owner's. */
  actAs: (token: string) => YardApi;
  /** Reports the outcome of every call, until the returned function is called. */
  observe: (listener: (contact: Contact) => void) => () => void;
}

export interface YardApi {
  me: () => Promise<Identity>;
  timeZones: () => Promise<TimeZoneTables>;
  closeSession: () => Promise<void>;

  board: (centerId: string) => Promise<Board>;
  /** Follows a center's changes, reconnecting by itself, until the returned function is called. */
  watch: (centerId: string, watcher: Watcher) => () => void;
  searchTrips: (search: TripSearch) => Promise<Page<TripMatch>>;
  tripRecord: (tripId: string) => Promise<TripRecord>;
  /** The center's recent trips without repeats, newest first. */
  tripSuggestions: (centerId: string) => Promise<TripSuggestion[]>;
  createTrip: (trip: NewTrip) => Promise<{ trip: Trip }>;
  editTrip: (tripId: string, edit: TripEdit) => Promise<{ trip: Trip }>;
  /** A unit that is inside stays so, unless `stillHere` is false. */
  cancelTrip: (tripId: string, reason: string, stillHere?: boolean) => Promise<{ trip: Trip }>;
  recordBilling: (
    tripId: string,
    billing: NewBilling,
  ) => Promise<EventReceipt & { billing: Billing | null }>;
  correctBilling: (
    tripId: string,
    correction: BillingCorrection,
  ) => Promise<{ trip: Trip; billing: Billing | null }>;

  recordEvent: (event: NewEvent) => Promise<EventReceipt>;
  voidEvent: (eventId: string, reason: string) => Promise<EventReceipt>;
  clearFlag: (eventId: string, reason: string) => Promise<{ trip: Trip }>;

  /** These are for events with no trip. */
  yardEvent: (eventId: string) => Promise<YardEventReceipt>;
  recordYardEvent: (event: NewYardEvent) => Promise<YardEventReceipt>;
  voidYardEvent: (eventId: string, reason: string) => Promise<YardEventReceipt>;
  clearYardEventFlag: (eventId: string, reason: string) => Promise<YardEventReceipt>;

  uploadPhoto: (photo: PhotoOwner & { id: string; file: Upload }) => Promise<{ path: string }>;
  /** What expo-image needs to show a stored photo. */
  photoSource: (path: string, size: 'thumbnail' | 'full') => PhotoSource;

  importTrips: (request: ImportRequest) => Promise<ImportReading>;
  gatePass: (tripId: string) => Promise<Download>;
  /** A pass for every open trip planned to load on that day. */
  gatePasses: (centerId: string, day: Day) => Promise<Download>;
  tripRecordPdf: (tripId: string, options?: { billing: boolean }) => Promise<Download>;
  report: (query: ReportQuery) => Promise<Report>;
  reportCsv: (range: ReportRange) => Promise<Download>;
  /** Newest first, voided ones too. */
  eventLog: (query: LogQuery) => Promise<Page<LoggedEvent>>;
  eventLogCsv: (range: LogRange) => Promise<Download>;

  docks: (centerId: string) => Promise<Dock[]>;
  addDocks: (run: DockRun) => Promise<Dock[]>;
  editDock: (dockId: string, edit: DockEdit) => Promise<Dock>;
  eventTypes: (centerId: string) => Promise<EventType[]>;
  addEventType: (type: NewEventType) => Promise<EventType>;
  editEventType: (typeId: string, edit: EventTypeEdit) => Promise<EventType>;
  thresholds: (centerId: string) => Promise<Threshold[]>;
  setThreshold: (edit: ThresholdEdit) => Promise<Threshold>;
  editCenter: (centerId: string, edit: CenterEdit) => Promise<Center>;
  users: (centerId: string) => Promise<User[]>;
  addUser: (user: NewUser) => Promise<AddedPerson>;
  editUser: (userId: string, edit: UserEdit) => Promise<User>;
  endSessions: (userId: string) => Promise<void>;
  clearSignInLimits: (userId: string) => Promise<void>;
  /** Revoked and expired ones too, newest first. */
  keys: (centerId: string) => Promise<ApiKey[]>;
  addKey: (key: NewKey) => Promise<IssuedKey>;
  revokeKey: (keyId: string) => Promise<void>;
  adminLog: (query: PageQuery) => Promise<Page<AdminLogEntry>>;
}

export interface SignInRequest {
  redirect_uri: string;
  state: string;
  code_challenge: string;
}

export type Contact =
  | { reached: false }
  | {
      reached: true;
      /** The server's clock in its reply, and how long the reply took, in milliseconds. */
      clock?: { serverTime: number; roundTrip: number };
      /** The token that the server no longer honours, after a 401. */
      endedToken?: string;
    };

export interface Watcher {
  /** The stream is up. Anything may have changed while it was not. */
  onOpen: () => void;
  onDrop: () => void;
  onTrip: (trip: Trip) => void;
  onYardEvent: (event: YardEvent) => void;
  /** A supervisor changed docks, event types, thresholds, people or the center. */
  onSetup: () => void;
}

export interface EventReceipt {
  trip: Trip;
  event: TripEvent;
}

export interface YardEventReceipt {
  trip?: undefined;
  event: YardEvent;
}

/** A file as FormData takes it: a Blob in a browser, a reference to one on a phone. */
export type Upload = Blob | { uri: string; name: string; type: string };

export interface Download {
  name: string;
  mime: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface ImportRequest {
  centerId: string;
  file: Upload;
  answers: ImportAnswers;
  commit: boolean;
}
