import {
  LIMITS,
  addDays,
  addTallies,
  cutAround,
  localDay,
  monthOf,
  wholeMonthsIn,
  type CenterPeriod,
  type Period,
} from '@outgate/domain';
import pLimit from 'p-limit';
import type { Dependencies } from '../core/dependencies.ts';
import { listCenters } from '../repositories/centers.ts';
import { findSettledMonths, keepMonth, type SettledMonth } from '../repositories/monthTallies.ts';
import { tallyPeriod } from '../repositories/reportTallies.ts';

/** However many are asked for, reports share four of the pool's connections. */
export const reportTurn = pLimit(4);

/** A month that is over is counted once, and again only if something in it changes. */
export const tallyByMonth = async ({ pool }: Pick<Dependencies, 'pool'>, scope: CenterPeriod) => {
  const { center, now } = scope;
  const today = localDay(now, center.timezone);
  const months = wholeMonthsIn(scope).filter(({ to }) => to < today);
  let finding: Promise<SettledMonth[]> | undefined;
  const settled = async (month: Period) => {
    finding ??= reportTurn(() => findSettledMonths(pool, center, months));
    return (await finding).find(({ from }) => from === month.from);
  };

  const tallyPart = async (part: Period) => {
    const month = months.includes(part) ? await settled(part) : undefined;
    if (month?.tallies) return month.tallies;
    const tallies = await reportTurn(() => tallyPeriod(pool, { center, now, ...part }));
    if (month) await keepMonth(pool, center, { ...month, tallies });
    return tallies;
  };
  return addTallies(await Promise.all(cutAround(scope, months).map(tallyPart)));
};

/** Counts each center's last year, so that nobody who asks for it has to wait for its months. */
export const prepareReports = async (deps: Pick<Dependencies, 'pool' | 'clock'>) => {
  const now = deps.clock.now().toISOString();
  for (const center of await listCenters(deps.pool)) {
    const today = localDay(now, center.timezone);
    const { from } = monthOf(addDays(today, -LIMITS.reportDays));
    const to = addDays(monthOf(today).from, -1);
    await tallyByMonth(deps, { center, now, from, to });
  }
};
