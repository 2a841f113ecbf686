import { localDay, matchKey, msBetween, type Trip } from '@outgate/domain';
import { tripSearchSchema, type TripSearch } from '@outgate/domain/schemas';

export type TripFilters = Pick<TripSearch, 'q' | 'status' | 'from' | 'to'>;

export const NO_FILTERS = { q: undefined, status: undefined, from: undefined, to: undefined };

/** The filters of an address. Anyone can type one, so whatever makes no sense is left out. */
export const readFilters = (params: TripFilters = {}): TripFilters => {
  const { q, status, from, to } = tripSearchSchema.shape;
  return {
    q: q.safeParse(params.q).data || undefined,
    status: status.safeParse(params.status).data,
    from: from.safeParse(params.from).data,
    to: to.safeParse(params.to).data,
  };
};

/** The same search as the server's, over the cached trips. */
export const searchHeldTrips = (
  trips: readonly Trip[],
  { q = '', status, from, to }: TripFilters,
  timezone: string,
) =>
  trips
    .filter((trip) => !status || trip.status === status)
    .filter((trip) => [trip.code, trip.unit_plate].some((id) => matchKey(id).includes(matchKey(q))))
    .filter((trip) => !from || localDay(trip.planned_load_at, timezone) >= from)
    .filter((trip) => !to || localDay(trip.planned_load_at, timezone) <= to)
    .sort((a, b) => msBetween(a.planned_load_at, b.planned_load_at));
