import type { Center, Period, PeriodTallies } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { onDays } from './reportTrips.ts';

export interface SettledMonth extends Period {
  /** All that its tallies depend on. Read before counting, it shows any write that came meanwhile. */
  basis: string;
  /** Null unless they were counted on that basis. */
  tallies: PeriodTallies | null;
}

/** Those of these months that ended long enough ago for every write to them to be a late one. */
export const findSettledMonths = async (db: Db, center: Center, months: Period[]) => {
  const { rows } = await db.query<SettledMonth>(
    `SELECT "from", "to", basis, tallies
     FROM (
       SELECT "from", "to", "from" AS first_day, $1::uuid AS center_id,
         concat_ws(' ', $2::text, $3::integer, (
           SELECT count(*) FROM late_writes
           WHERE center_id = $1 AND ${onDays('moment', '"from"', '"to"')}
         )) AS basis
       FROM json_to_recordset($4) AS month ("from" date, "to" date)
       WHERE day_start("to" + 1, $2) < now() - interval '2 days'
     ) settled
     LEFT JOIN month_tallies USING (center_id, first_day, basis)
     ORDER BY first_day`,
    [center.id, center.timezone, center.free_minutes, JSON.stringify(months)],
  );
  return rows;
};

export const keepMonth = (db: Db, center: Center, { from, basis, tallies }: SettledMonth) =>
  db.query(
    `INSERT INTO month_tallies VALUES ($1, $2, $3, $4)
     ON CONFLICT (center_id, first_day) DO UPDATE SET basis = $3, tallies = $4`,
    [center.id, from, basis, tallies],
  );
