import { CURRENCIES, OPEN_STATUSES, TRIP_STATUSES, type Report } from '@outgate/domain';
import * as z from 'zod';

const count = z.int();
const day = z.iso.date();
const instant = z.iso.datetime();
const stage = z.enum(OPEN_STATUSES);

const listingOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ total: count, items: z.array(item) });

const listedTrip = z.object({
  id: z.guid(),
  code: z.string(),
  unit_plate: z.string(),
  carrier: z.string(),
});

const lateTrips = listingOf(listedTrip.extend({ stage, minutes: count }));

const visits = z.object({
  trips: count,
  pallets: count,
  on_time_percent: count.nullable(),
  average_on_site_minutes: count.nullable(),
  detention_minutes: count,
});

export const reportShape = z
  .object({
    center_id: z.guid(),
    from: day,
    to: day,
    as_of: instant,
    trips: count,
    statuses: z.array(z.object({ status: z.enum(TRIP_STATUSES), trips: count })),
    stages: z.array(
      z.object({
        stage,
        trips: count,
        average_minutes: count.nullable(),
        median_minutes: count.nullable(),
        p90_minutes: count.nullable(),
        late_now: count,
        over_limit: count,
      }),
    ),
    departures: z.array(z.object({ day, trips: count })),
    departed: visits,
    departed_before: visits.extend({ from: day, to: day, until: instant.nullable() }),
    late_now: lateTrips,
    over_limit: lateTrips,
    flagged: listingOf(
      listedTrip.extend({
        day,
        expected_seal: z.string().nullable(),
        seal_no: z.string().nullable(),
      }),
    ),
    carriers: listingOf(visits.extend({ carrier: z.string() })),
    events: z.array(z.object({ key: z.string(), label: z.string(), events: count })),
    billed: z.array(z.object({ currency: z.enum(CURRENCIES), trips: count, amount_minor: count })),
  })
  .meta({ id: 'Report' }) satisfies z.ZodType<Report>;
