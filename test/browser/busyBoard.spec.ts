import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, instantAt } from '@outgate/domain';
import type { Page } from '@playwright/test';
import {
  button,
  cutSignal,
  DESK,
  expect,
  expectAccessible,
  readyToRestart,
  restoreSignal,
  SMALL_PHONE,
  tap,
  tapOn,
  test,
} from './support/journey.ts';

const WALL = { viewport: { width: 1920, height: 1080 } };
const WHOLLY = { ratio: 1 };

const fromNow = (ms: number) => instantAt(Date.now() + ms);
const card = (page: Page, text: string) => page.getByRole('button', { name: text });
const wallLine = (page: Page, plate: string) => page.getByRole('group', { name: `${plate},` });

const show = async (page: Page, filter: string) => {
  const tab = page.getByRole('radio', { name: filter });
  await expect(tab).toBeInViewport(WHOLLY);
  await tapOn(tab);
};

const several = async <Made>(count: number, make: (at: number) => Promise<Made>) => {
  const made: Made[] = [];
  for (let at = 0; at < count; at++) made.push(await make(at));
  return made;
};

/** Turns the mouse wheel until something is in view. */
const scrollTo = (target: ReturnType<typeof card>, step: number) =>
  expect(async () => {
    await target.page().mouse.wheel(0, step);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 40_000 });

test('tomorrow’s 200 trips hide no overdue, waiting or flagged unit', async ({
  openAs,
  makeTrip,
  staff,
}) => {
  test.slow();
  await several(200, (at) =>
    makeTrip({ minutesAgo: 240, planned_load_at: fromNow(DAY + at * MINUTE) }),
  );
  const overdue = await makeTrip({ minutesAgo: 90, planned_load_at: fromNow(-HOUR) });
  const waiting = await makeTrip({ status: 'arrived', minutesAgo: 100 });
  const flagged = await makeTrip({ status: 'loading' });
  const incident = { id: randomUUID(), type_key: 'incident', note: 'False wall' };
  await staff.operations.yard.recordEvent({ ...incident, trip_id: flagged.id });
  const phone = await openAs('supervisor', SMALL_PHONE);
  const wall = await openAs('traffic', { ...WALL, path: '/board/wall' });

  const expectInReach = async () => {
    for (const [filter, trip, mark] of [
      ['Overdue', overdue, /Overdue/],
      ['Late', waiting, /Late/],
      ['Flagged', flagged, /Incident/],
    ] as const) {
      await show(phone, filter);
      await expect(card(phone, trip.code)).toBeInViewport(WHOLLY);
      await expect(card(phone, trip.code)).toContainText(mark);
      await show(phone, 'All');
      await expect(wallLine(wall, trip.unit_plate)).toBeInViewport(WHOLLY);
      await expect(wallLine(wall, trip.unit_plate)).toHaveAccessibleName(mark);
    }
  };

  await expect(phone.getByRole('radio', { name: 'Late 201' })).toBeVisible();
  await expectInReach();
  await expectAccessible(phone);
  await tap(phone, 'Go by Overdue');
  await expect(phone.getByRole('radio', { name: 'Late 1' })).toBeVisible();
  await expectInReach();

  await phone.mouse.move(160, 300);
  await scrollTo(card(phone, waiting.code), 200);
  await tapOn(button(phone, 'Show all 201'));
  await expect(card(phone, waiting.code)).not.toBeInViewport();
});

test('the wall shows 60 units and the overdue ones at once, and says when it is cut off', async ({
  openAs,
  makeTrip,
  center,
}) => {
  test.slow();
  const statuses = ['arrived', 'loading', 'loading', 'loading', 'loaded', 'billed'] as const;
  const trips = [
    ...(await several(60, (at) => makeTrip({ status: statuses[at % 6], minutesAgo: 4 * at }))),
    ...(await several(10, () => makeTrip({ planned_load_at: fromNow(-HOUR) }))),
  ];
  const wall = await openAs('traffic', WALL);
  await tap(wall, 'Wall view');
  await expect(wall).toHaveURL(`/board/wall/${center.code}`);
  await wall.reload();

  const expectAllInView = async () => {
    for (const { unit_plate } of trips) {
      await expect(wallLine(wall, unit_plate)).toBeInViewport(WHOLLY);
    }
  };
  await expectAllInView();
  await expect(wall.getByText(trips[0]!.unit_plate)).toHaveCSS('font-size', /^2\d\./);
  await expect(wall.getByRole('group', { name: 'Inside: 60', exact: true })).toBeVisible();
  await expectAccessible(wall);

  await cutSignal(wall, { unnoticed: true });
  const notice = wall.getByText(/^No connection\. Last update/);
  await expect(notice).toHaveCSS('font-size', '64px');
  await expectAllInView();
  await restoreSignal(wall);
  await expect(notice).toBeHidden();
});

test('Inside lists every unit with its driver and place, with no signal too', async ({
  openAs,
  makeTrip,
  staff: { supervisor },
  center,
}) => {
  const { yard } = supervisor;
  await makeTrip({ status: 'loading', unit_plate: 'DOC-001', driver_name: 'Ana Ruiz' });
  const cancelled = await makeTrip({ status: 'arrived', unit_plate: 'CAN-002' });
  await yard.cancelTrip(cancelled.id, 'Order withdrawn', true);
  const outside = await makeTrip({ status: 'arrived' });
  await yard.recordEvent({ id: randomUUID(), trip_id: outside.id, type_key: 'gate:exit' });
  await makeTrip({ status: 'departed' });
  await yard.recordYardEvent({
    id: randomUUID(),
    center_id: center.id,
    type_key: 'gate:entry',
    seen: { unit_plate: 'VIS-003', driver_name: 'Luis Mora' },
  });
  const page = await openAs('operations');
  await readyToRestart(page, 'VIS-003');
  await cutSignal(page);
  await page.reload();

  await show(page, 'Inside 3');
  await expect(card(page, 'Since')).toHaveText([
    /^DOC-001Dock D1Ana RuizLoading/,
    /^CAN-002In the yardRaúl CantúCancelled/,
    /^VIS-003In the yardLuis MoraVisitor/,
  ]);
  await expectAccessible(page);
});

test('a column reaches its last card in a browser that is never idle', async ({
  openAs,
  makeTrip,
}) => {
  const trips = await several(58, () => makeTrip({ minutesAgo: 200 }));
  await makeTrip({ status: 'loading' });
  const page = await openAs('traffic', { ...DESK, path: 'about:blank' });
  await page.addInitScript(() => (window.requestIdleCallback = () => 0));
  await page.goto('/');

  for (const filter of ['All', 'Late']) {
    await show(page, filter);
    await card(page, trips[0]!.code).hover();
    await scrollTo(card(page, trips.at(-1)!.code), 3000);
  }
});
