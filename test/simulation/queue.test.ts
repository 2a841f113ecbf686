import { expect, test } from 'vitest';
import { SEEDS, totalsOver } from './seeds.ts';
import { workShift } from './shift.ts';

test(
  `over ${SEEDS} stormy shifts, no event is lost, no trip is blocked and no unit is misplaced`,
  async () => {
    const totals = await totalsOver(workShift);

    // The storm must have blown: every kind of trouble and of ending has come up.
    expect(Object.keys(totals).sort()).toEqual([
      'discarded',
      'failed',
      'keptAsNote',
      'lostReplies',
      'movedDock',
      'restarts',
      'saved',
      'stayedAtDock',
      'stored',
      'takenOver',
      'waitedForStep',
    ]);
    expect(totals.stored).toBeGreaterThan(totals.saved / 2);
  },
  SEEDS * 2000,
);

test('a seed plays out the same way every time', async () => {
  expect(await workShift(7)).toEqual(await workShift(7));
});
