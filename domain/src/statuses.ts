export const OPEN_STATUSES = ['assigned', 'arrived', 'loading', 'loaded', 'billed'] as const;

/** The way through the yard, in order. */
export const YARD_STATUSES = [...OPEN_STATUSES, 'departed'] as const;

export const TRIP_STATUSES = [...YARD_STATUSES, 'cancelled'] as const;

export type OpenStatus = (typeof OPEN_STATUSES)[number];
export type YardStatus = (typeof YARD_STATUSES)[number];
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const STATUS_NAMES: Record<TripStatus, string> = {
  assigned: 'Assigned',
  arrived: 'Arrived',
  loading: 'Loading',
  loaded: 'Loaded',
  billed: 'Billed',
  departed: 'Departed',
  cancelled: 'Cancelled',
};

/** The status machine: the event that ends each stage, and the status it leads to. */
export const STEPS = [
  { key: 'arrival', from: 'assigned', to: 'arrived' },
  { key: 'loading_start', from: 'arrived', to: 'loading' },
  { key: 'loading_end', from: 'loading', to: 'loaded' },
  { key: 'billing', from: 'loaded', to: 'billed' },
  { key: 'departure', from: 'billed', to: 'departed' },
] as const;

export type Step = (typeof STEPS)[number];

export const isOpen = (status: TripStatus): status is OpenStatus =>
  status !== 'departed' && status !== 'cancelled';

export const isEditable = (status: TripStatus) => status === 'assigned' || status === 'arrived';

export const stepOf = (typeKey: string): Step | undefined =>
  STEPS.find((step) => step.key === typeKey);

/** How many steps an event would skip from a status. Below zero, it does not lie ahead. */
export const stepsSkipped = (status: TripStatus, typeKey: string) => {
  const next = STEPS.findIndex((step) => step.from === status);
  return next < 0 ? -1 : STEPS.findIndex((step) => step.key === typeKey) - next;
};

/** The status that an event of this type puts a trip in, if it is a status event. */
export const statusSetBy = (typeKey: string): YardStatus | undefined =>
  typeKey === 'trip_assigned' ? 'assigned' : stepOf(typeKey)?.to;

/** Whether a trip has come at least this far. A cancelled trip is off the way altogether. */
export const hasReached = (status: TripStatus, milestone: YardStatus) =>
  status !== 'cancelled' && YARD_STATUSES.indexOf(status) >= YARD_STATUSES.indexOf(milestone);

/** The statuses in which an event of this type is accepted. */
export const statusesAccepting = (typeKey: string): readonly TripStatus[] => {
  const step = stepOf(typeKey);
  if (step) return [step.from];
  return typeKey === 'dock_assigned' ? ['arrived', 'loading', 'loaded', 'billed'] : TRIP_STATUSES;
};
