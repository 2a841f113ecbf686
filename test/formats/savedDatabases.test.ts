import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from '@outgate/backend/app.ts';
import { diskPhotoStore } from '@outgate/backend/core/photoStore.ts';
import { migrate } from '@outgate/backend/database/migrate.ts';
import { openPool } from '@outgate/backend/database/pool.ts';
import { createScratchDatabase } from '@outgate/dev/localDatabase.ts';
import { isUnitMove } from '@outgate/domain';
import { expect, onTestFinished, test } from 'vitest';
import { testClient } from '../../backend/test/testClient.ts';
import { testClock } from '../../backend/test/testClock.ts';
import { PUBLIC_URL } from '../../backend/test/testServer.ts';
import { BILLING_FIELDS, PLAN, accepted } from '../../backend/test/testTrips.ts';
import { repliesTo } from './replies.ts';

const formats = (await readdir(import.meta.dirname)).filter((name) => /^\d+$/.test(name));

test.each(formats)(
  'a database of format %s opens whole, and work goes on in it',
  async (format) => {
    const file = (name) => join(import.meta.dirname, format, name);
    const saved = JSON.parse(await readFile(file('replies.json'), 'utf8'));
    const database = await createScratchDatabase();
    onTestFinished(database.drop);

    // On a pool of its own, since a dump changes its connection's settings.
    const restoring = openPool(database.url);
    await restoring.query(await readFile(file('database.sql'), 'utf8'));
    await restoring.end();

    const pool = openPool(database.url);
    await migrate(pool);
    const deps = { pool, photos: diskPhotoStore(file('photos')), clock: testClock(saved.savedAt) };
    const app = buildServer(deps, { publicUrl: PUBLIC_URL });
    onTestFinished(() => app.close().then(() => pool.end()));
    const supervisor = testClient(app, saved.token);

    // The first release's carrier table also counted trips that had not departed.
    for (const reply of Object.values(saved.replies)) {
      reply.carriers &&= { total: 1, items: [{ carrier: 'Fletes del Norte', ...reply.departed }] };
    }
    const replies = await repliesTo(supervisor, Object.keys(saved.replies));
    // Every center has since gained the types for a unit's comings and goings.
    for (const reply of Object.values(replies)) {
      reply.items &&= reply.items.filter(({ key }) => !isUnitMove(key));
    }
    expect(replies).toMatchObject(saved.replies);
    const { items } = await accepted(supervisor.get('/thresholds', { center: saved.center_id }));
    expect(items.at(-1)).toMatchObject({ max_minutes: null, last_minutes: 30 });

    const billed = await accepted(
      supervisor.post(`/trips/${saved.loadedTrip}/billing`, BILLING_FIELDS),
    );
    const created = await accepted(
      supervisor.post('/trips', { ...PLAN, center_id: saved.center_id }),
    );
    expect([billed.trip.status, created.trip.code]).toEqual(['billed', 'MTY-1003']);
  },
);
