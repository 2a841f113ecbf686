import { randomUUID } from 'node:crypto';
import { HOUR, instantAt } from '@outgate/domain';
import type { Page } from '@playwright/test';
import {
  cutSignal,
  DESK,
  expect,
  expectAccessible,
  readyForOffline,
  restoreSignal,
  tap,
  tapOn,
  test,
} from './support/journey.ts';

const DOCKS = { path: '/board/docks' };

const tile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

const incidentOn = ({ id }: { id: string }) => ({
  id: randomUUID(),
  trip_id: id,
  type_key: 'incident',
  note: 'Torn curtain',
});

test('a free dock and a waiting unit are two taps, with no signal too', async ({
  openAs,
  makeTrip,
  staff,
  center,
}) => {
  await staff.supervisor.yard.addDocks({ center_id: center.id, labels: ['D1', 'D2'] });
  const waiting = (minutesAgo: number, dueIn: number) =>
    makeTrip({ status: 'arrived', minutesAgo, planned_load_at: instantAt(Date.now() + dueIn) });
  const [cameEarly, dueFirst] = [await waiting(50, 2 * HOUR), await waiting(5, HOUR)];
  await staff.operations.yard.recordEvent(incidentOn(dueFirst));
  const desk = await openAs('traffic', { ...DESK, ...DOCKS });
  const page = await openAs('operations', DOCKS);
  await expect(tile(page, 'D2')).toContainText('Free');
  await readyForOffline(page);
  await cutSignal(page);

  await tap(page, 'Send a unit to D2');
  const units = page.getByRole('dialog').getByRole('button', { name: /^NLE-/ });
  await expect(units).toHaveText([
    new RegExp(`${dueFirst.code}.*Incident Torn curtain`),
    new RegExp(cameEarly.code),
  ]);
  await expectAccessible(page);
  await tapOn(units.first());
  await expect(tile(page, 'D2')).toHaveText(
    new RegExp(`Reserved${dueFirst.unit_plate}.*Incident.*Waiting to sync`),
  );
  await expect(page.getByRole('heading', { name: 'Waiting for a dock · 1' })).toBeVisible();
  await expect(tile(desk, 'D2')).toContainText('Free');

  await restoreSignal(page);
  await expect(tile(desk, 'D2')).toContainText(`Reserved${dueFirst.unit_plate}`);
});

test('forty docks fit a desk screen, with a flag and a cancelled unit among them', async ({
  openAs,
  makeTrip,
  staff: { supervisor },
  center,
}) => {
  const labels = Array.from({ length: 40 }, (_, index) => `D${index + 1}`);
  const docks = await supervisor.yard.addDocks({ center_id: center.id, labels });
  const trips = [];
  for (const { id } of docks) {
    trips.push(await makeTrip({ status: 'loading', minutesAgo: 100, dock_id: id }));
  }
  await supervisor.yard.recordEvent(incidentOn(trips[0]));
  await supervisor.yard.cancelTrip(trips[20].id, 'Order withdrawn', true);

  const page = await openAs('supervisor', { ...DESK, ...DOCKS });
  await expect(tile(page, trips[0].dock_label)).toContainText(/Late.*Incident/);
  await expect(tile(page, trips[20].dock_label)).toContainText(/Occupied.*Cancelled/);
  for (const label of labels) await expect(tile(page, label)).toBeInViewport({ ratio: 0.99 });
  await expectAccessible(page);
});
