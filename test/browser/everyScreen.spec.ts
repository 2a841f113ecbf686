import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { LIMITS } from '@outgate/domain';
import type { Page } from '@playwright/test';
import { DESK, expect, expectAccessible, SMALL_PHONE, tap, test } from './support/journey.ts';

const { tabsFor } = createRequire(import.meta.url)('@outgate/mobile/src/navigation/tabs.ts');

/** Each screen's address, by its name. One that several tabs hold is visited once. */
const SCREENS = new Map<string, string>(
  tabsFor('supervisor').flatMap((tab) =>
    tab.screens.map(({ name, path }) => [name, `/${tab.path}${path && `/${path}`}`]),
  ),
);

/** The trip that a screen needs, where a departed one would leave it nothing to show. */
const STATUS_FOR = { EditTrip: 'arrived', EventForm: 'arrived', Billing: 'loaded' };

const longest = (text: string) => text.padEnd(LIMITS.nameLength, text).trim();

/** Late, flagged once it departs, and with every text as long as it can be, broken or not. */
const AWKWARD_TRIP = {
  code: 'W'.repeat(20),
  unit_plate: 'W'.repeat(10),
  destination: longest('San Luis '),
  carrier: longest('Autotransportes'),
  driver_name: longest('José Ángel '),
  trailer_no: longest('R5304'),
  outgoingSeal: longest('S4471'),
  minutesAgo: 200,
  stepMinutes: 150,
};

/** What reaches past either side of the window, other than inside a row that scrolls sideways. */
const tooWideOn = (page: Page) =>
  page.getByRole('main').evaluate((main) => {
    const search = (part: Element): string[] => {
      const { left, right } = part.getBoundingClientRect();
      if (left < -1 || right > innerWidth + 1) return [part.textContent || part.outerHTML];
      return getComputedStyle(part).overflowX === 'auto' ? [] : [...part.children].flatMap(search);
    };
    return search(main);
  });

const CONTROLS = 'button, select, textarea, [role=radio], [role=tab], [role=switch], input';

/** The controls that are under 44 points either way. */
const tooSmallOn = (page: Page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ outerHTML }) => outerHTML),
    );

const expectUsable = async (page: Page) => {
  for (const { viewport } of [SMALL_PHONE, DESK]) {
    await test.step(`${viewport.width} wide`, async () => {
      await page.setViewportSize(viewport);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expectAccessible(page);
      expect(await tooWideOn(page), 'wider than the window').toEqual([]);
      expect(await tooSmallOn(page), 'too small for a thumb').toEqual([]);
    });
  }
};

for (const [name, pattern] of SCREENS) {
  test(`${name} is accessible and fits, on a small phone and at a desk`, async ({
    openAs,
    addPerson,
    makeTrip,
    center,
  }) => {
    const person = await addPerson('supervisor', { name: longest('Guadalupe') });
    await person.yard.addDocks({ center_id: center.id, labels: [longest('Andén'), 'D2'] });
    const trip = await makeTrip({ ...AWKWARD_TRIP, status: STATUS_FOR[name] ?? 'departed' });
    await makeTrip({ ...AWKWARD_TRIP, code: 'M'.repeat(20), status: 'loading' });
    const { event } = await person.yard.recordYardEvent({
      id: randomUUID(),
      center_id: center.id,
      type_key: 'gate:entry',
      seen: { unit_plate: 'M'.repeat(10), driver_name: AWKWARD_TRIP.driver_name },
      raises_flag: true,
    });
    const params = {
      center: center.code,
      eventId: event.id,
      visitor: 'entry',
      tripId: trip.id,
      typeKey: 'loading_start',
      userId: person.user.id,
    };
    const path = pattern.replace(/:(\w+)[^/]*/g, (_, param) => params[param]);

    const page = await openAs(person, { path, ...SMALL_PHONE });
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();

    await expectUsable(page);
    // Neither Board in place of an unknown address, nor a failure, stood in for the screen.
    await expect(page).toHaveURL(path);
    await expect(page.getByText(/could not be loaded|not found|no access/)).toHaveCount(0);
  });
}

test('a new key’s token is accessible and fits, and a keyboard selects it whole', async ({
  openAs,
}) => {
  const page = await openAs('supervisor', { path: SCREENS.get('AdminKeys'), ...SMALL_PHONE });
  await tap(page, 'New key');
  await page.getByLabel('Name').fill(longest('Almacén '));
  await tap(page, 'Make key');
  await expect(page.getByRole('textbox', { name: 'Token' })).toBeFocused();
  const token = await page.getByRole('textbox', { name: 'Token' }).inputValue();
  await expectUsable(page);

  await page.getByRole('button', { name: 'Back' }).press('Tab');
  await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe(token);
});
