import type pg from 'pg';
import type { Db } from '../database/pool.ts';
import { TRIP_JSON, YARD_EVENT_JSON, YARD_EVENTS } from '../repositories/recordJson.ts';
import { inBatches } from './batches.ts';
import type { RecordKind } from './eventStream.ts';
import { ACCESS_CHANNEL, SETUP_CHANNEL, TRIP_CHANNEL } from './publish.ts';

export interface Listener {
  /** Records are read only for the centers that someone is watching. */
  isWatching(centerId: string): boolean;
  /** Each is JSON text, and never older than one given before. */
  onRecords(centerId: string, kind: RecordKind, records: string[]): void;
  onSetupChange(centerId: string): void;
  onAccessChange(userId: string): void;
  /** The connection is gone, and notifications may have been missed. */
  onLost(error: unknown): void;
}

const SUBSCRIBE = `LISTEN ${TRIP_CHANNEL}; LISTEN ${SETUP_CHANNEL}; LISTEN ${ACCESS_CHANNEL}`;

/** An idle connection can die without an error, so a statement tests it this often. */
const HEARTBEAT_MS = 5_000;

const findChangedRecords = async (db: Db, ids: string[]) => {
  const { rows } = await db.query<{ center_id: string; kind: RecordKind; records: string[] }>({
    name: 'find-changed-records',
    text: `
      SELECT center_id, 'trip' AS kind, json_agg(${TRIP_JSON}::text ORDER BY updated_at) AS records
      FROM trips t WHERE id = ANY ($1) GROUP BY center_id
      UNION ALL
      SELECT center_id, 'yard_event', json_agg(${YARD_EVENT_JSON}::text)
      FROM ${YARD_EVENTS} WHERE id = ANY ($1) GROUP BY center_id`,
    values: [ids],
  });
  return rows;
};

/** Listens to what every server publishes, on its own connection. Gives the function that stops. */
export const listen = async (pool: pg.Pool, listener: Listener) => {
  const client = await pool.connect();
  let listening = true;
  let heartbeat: NodeJS.Timeout | undefined;
  const stop = () => {
    clearTimeout(heartbeat);
    if (listening) client.release(true);
    listening = false;
  };
  const lose = (error: unknown) => {
    if (listening) listener.onLost(error);
    stop();
  };

  // Records are read on this connection, so that they don't wait for the pool and cannot arrive
  // before an earlier notification that ends someone's access.
  const changed = inBatches<string>(async (ids) => {
    for (const { center_id, kind, records } of await findChangedRecords(client, ids)) {
      listener.onRecords(center_id, kind, records);
    }
  }, lose);

  client.on('error', lose).on('notification', ({ channel, payload = '' }) => {
    if (channel === SETUP_CHANNEL) listener.onSetupChange(payload);
    if (channel === ACCESS_CHANNEL) listener.onAccessChange(payload);
    if (channel === TRIP_CHANNEL) {
      const [centerId = '', id = ''] = payload.split(' ');
      if (listener.isWatching(centerId)) changed.add([id]);
    }
  });

  const subscribe = async () => {
    await client.query(SUBSCRIBE);
    if (listening) heartbeat = setTimeout(() => void subscribe().catch(lose), HEARTBEAT_MS);
  };

  try {
    await subscribe();
  } catch (error) {
    stop();
    throw error;
  }
  return stop;
};
