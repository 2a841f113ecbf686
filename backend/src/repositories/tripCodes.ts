import type { Center } from '@outgate/domain';
import type { Db } from '../database/pool.ts';
import { CODES_SKIPPED_PER_RESTORE } from './restores.ts';

// A center with no counter in a backup may still have issued codes before the restore.
const NEW_COUNTER = `1000 + ${CODES_SKIPPED_PER_RESTORE} * (SELECT count(*)::integer FROM restores)`;

/** Takes the center's next numbers, starting at 1001, and gives the codes that no trip has. */
export const drawTripCodes = async (db: Db, center: Center, count: number) => {
  const { rows } = await db.query<{ code: string }>({
    name: 'draw-trip-codes',
    text: `
      WITH counter AS (
        INSERT INTO trip_code_counters AS c VALUES ($1, ${NEW_COUNTER} + $3)
        ON CONFLICT (center_id) DO UPDATE SET last_number = c.last_number + $3
        RETURNING last_number
      )
      SELECT drawn AS code
      FROM counter, generate_series(last_number - $3 + 1, last_number) number,
        concat($2::text, '-', number) drawn
      WHERE (SELECT id FROM trips WHERE center_id = $1 AND code = drawn) IS NULL
      ORDER BY number`,
    values: [center.id, center.code, count],
  });
  return rows.map(({ code }) => code);
};
