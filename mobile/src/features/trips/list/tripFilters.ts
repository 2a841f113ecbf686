import { tripSearchSchema, type TripSearch } from '@outgate/domain/schemas';

/** `q` is what is typed in the search box, which the server takes as `text`. */
export type TripFilters = Pick<TripSearch, 'q' | 'status' | 'flagged' | 'from' | 'to'>;

export const NO_FILTERS = {
  q: undefined,
  status: undefined,
  flagged: undefined,
  from: undefined,
  to: undefined,
};

/** The filters of an address. Anyone can type one, so whatever makes no sense is left out. */
export const readFilters = (params: TripFilters = {}): TripFilters => {
  const { text, status, from, to } = tripSearchSchema.shape;
  return {
    q: text.safeParse(params.q).data || undefined,
    status: status.safeParse(params.status).data,
    flagged: params.flagged === 'true' ? 'true' : undefined,
    from: from.safeParse(params.from).data,
    to: to.safeParse(params.to).data,
  };
};
