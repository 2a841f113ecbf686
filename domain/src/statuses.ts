export const OPEN_STATUSES = ['assigned', 'arrived', 'loading', 'loaded', 'billed'] as const;

/** The statuses that a trip passes through, in order. */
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

export const isOpen = (status: TripStatus): status is OpenStatus =>
  status !== 'departed' && status !== 'cancelled';

export const isEditable = (status: TripStatus) => status === 'assigned' || status === 'arrived';

/** Whether a trip is in this status or a later one. False for a cancelled trip. */
export const hasReached = (status: TripStatus, milestone: YardStatus) =>
  status !== 'cancelled' && YARD_STATUSES.indexOf(status) >= YARD_STATUSES.indexOf(milestone);
