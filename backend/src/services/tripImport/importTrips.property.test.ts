import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';
import { accepted } from '../../../test/testTrips.ts';
import { importingYard } from '../../../test/tripLists.ts';

const server = await startTestServer();
afterAll(server.close);

// So few values that rows resemble each other, and edits turn one trip into the image of another.
const plate = fc.constantFrom('JAL-100', 'JAL-200');
const destination = fc.constantFrom('Tala', 'Ameca');
const time = fc.constantFrom('2027-01-08T12:00Z', '2027-01-08T15:00Z', '2027-02-20T12:00Z');
const plan = { unit_plate: plate, destination, planned_load_at: time };

const lists = fc.uniqueArray(
  fc.record({
    ...plan,
    code: fc.constantFrom('', 'TBD', 'given'),
    driver: fc.constant('Inés'),
    carrier: fc.constant('Rápidos'),
  }),
  {
    selector: (row) => row.unit_plate + row.destination + row.planned_load_at,
    minLength: 1,
    maxLength: 5,
  },
);

const step = fc.record({
  kind: fc.constantFrom(
    'edit',
    'edit',
    'cancel',
    'arrive',
    'fill in code',
    'change driver',
    'import',
    'import',
  ),
  row: fc.nat(4),
  fields: fc.record(plan, { requiredKeys: [] }),
  update: fc.boolean(),
  reversed: fc.boolean(),
});

test('for any list, any edits in the app and any number of repeats, each trip exists once', async () => {
  await fc.assert(
    fc.asyncProperty(
      lists,
      fc.array(step, { minLength: 3, maxLength: 10 }),
      async (list, steps) => {
        const yard = await importingYard(server);
        const sheet = list.map((row, at) => ({
          ...row,
          code: row.code.replace('given', `RUTA-${at}`),
        }));
        /** The trip that each row of the sheet stands for. */
        const importSheet = async ({ update = false, reversed = false }) => {
          const inOrder = <Row>(rows: Row[]) => (reversed ? rows.toReversed() : rows);
          const text = [Object.keys(sheet[0]!), ...inOrder(sheet).map(Object.values)].join('\n');
          const { rows } = await accepted(yard.commit(text, { update }));
          return inOrder<any>(rows).map((row) => row.trip?.id ?? row.problem);
        };

        const ids = await importSheet({});
        for (const { kind, row, fields, ...how } of steps) {
          const at = row % sheet.length;
          const { trip } = await yard.recordOf({ id: ids[at] } as never);
          if (kind === 'import') expect(await importSheet(how)).toEqual(ids);
          else if (kind === 'fill in code') sheet[at]!.code = `RUTA-${at}`;
          else if (kind === 'change driver') sheet[at]!.driver += 'a';
          else if (kind === 'arrive' && trip.status === 'assigned') await yard.advance(trip);
          else if (kind === 'edit' && trip.status !== 'cancelled') await yard.edit(trip, fields);
          else if (kind === 'cancel' && trip.status !== 'cancelled') await yard.cancel(trip);
        }

        expect(await importSheet({ update: true })).toEqual(ids);
        const stored = await server.pool.query('SELECT id FROM trips WHERE center_id = $1', [
          yard.center.id,
        ]);
        expect(stored.rows.map(({ id }) => id).sort()).toEqual(ids.toSorted());
      },
    ),
    { seed: 2027, numRuns: 40 },
  );
});
