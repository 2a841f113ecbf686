import { expect, test } from 'vitest';
import { workShift } from './shift.ts';

// For a longer run: SIMULATION_SEEDS=10000 npx vitest run test/simulation
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);

test(
  `over ${SEEDS} stormy shifts, no event is lost, no trip is blocked and no unit is misplaced`,
  async () => {
    const totals = {};
    for (let seed = 0; seed < SEEDS; seed++) {
      const counts = await workShift(seed).catch((cause) => {
        throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
      });
      for (const [what, count] of Object.entries(counts)) {
        totals[what] = (totals[what] ?? 0) + count;
      }
    }
    console.info(totals);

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
