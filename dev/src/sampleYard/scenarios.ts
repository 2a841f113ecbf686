import { DAY, HOUR, MINUTE, type YardStatus } from '@outgate/domain';
import { ROUTES, UNITS, type Route, type SampleCenter, type Unit } from './roster.ts';

/** The probability of each variation from a routine trip. */
const VARIATION_ODDS = {
  cancelled: 0.04,
  driverChanged: 0.04,
  inspected: 0.12,
  wrongDock: 0.04,
  damage: 0.04,
  sealReplaced: 0.03,
  wrongSeal: 0.015,
  billingTypo: 0.02,
};

export type Variation = keyof typeof VARIATION_ODDS;

/** One trip's plan and step times. Steps timed in the future are not recorded. */
export interface Scenario {
  unit: Unit;
  route: Route;
  pallets: number;
  /** An index into the center's docks, which wraps around. */
  dockNumber: number;
  plannedAt: number;
  reached: Record<YardStatus, number>;
  variation: Variation | undefined;
}

/** The trips on Board: each one's status, its minutes in that status, and its variation. */
const ON_BOARD: [YardStatus, number, Variation?][] = [
  ['loading', 28, 'wrongDock'],
  ['loading', 104, 'damage'],
  ['loaded', 12, 'sealReplaced'],
  ['loading', 9],
  ['billed', 6],
  ['loaded', 27, 'inspected'],
  ['arrived', 73, 'inspected'],
  ['billed', 41],
  ['assigned', 25],
  ['arrived', 14],
  ['assigned', 62, 'driverChanged'],
  ['assigned', 138],
  ['departed', 35, 'wrongSeal'],
  ['assigned', 4],
  ['departed', 130, 'billingTypo'],
  ['arrived', 3],
  ['assigned', 95, 'cancelled'],
];

const HISTORY_DAYS = 30;
/** 06:00 in both centers. */
const SHIFT_START = 12 * HOUR;
const SHARE_BY_WEEKDAY = [0.3, 1.1, 1, 0.9, 1.1, 1.3, 0.6];

/** A seeded generator of numbers from 0 up to 1, so that every run is the same. */
const seededRandom = (seed: number) => () => (seed = (seed * 48_271) % 0x7fffffff) / 0x7fffffff;

const nth = <Item>(items: readonly Item[], index: number) =>
  items[Math.floor(index) % items.length] as Item;

const scenarioMaker = (random: () => number) => {
  let made = 0;
  /** Usually near `least` minutes, and now and then near `most`. */
  const lasting = (least: number, most: number) =>
    Math.round((least + (most - least) * random() * random()) * MINUTE);
  const anyVariation = () =>
    (Object.keys(VARIATION_ODDS) as Variation[]).find(
      (variation) => random() < VARIATION_ODDS[variation],
    );

  return (assigned: number): Scenario => {
    // In rotation, so that no unit is in the yard twice.
    const unit = nth(UNITS, ++made * 5);
    const arrived = assigned + lasting(55, 150);
    const loading = arrived + lasting(12, 90);
    const loaded = loading + lasting(35, 125);
    const billed = loaded + lasting(10, 75);
    const departed = billed + lasting(6, 40);
    const planned = arrived - (unit.tardiness + (random() - 0.5) * 60) * MINUTE;
    return {
      unit,
      route: nth(ROUTES, random() * ROUTES.length),
      pallets: 14 + Math.floor(random() * 15),
      dockNumber: made,
      plannedAt: Math.round(planned / (15 * MINUTE)) * 15 * MINUTE,
      reached: { assigned, arrived, loading, loaded, billed, departed },
      variation: anyVariation(),
    };
  };
};

/** Shifts a scenario so that it reached `status` at the given time, and has gone no further. */
const pausedIn = (scenario: Scenario, status: YardStatus, since: number): Scenario => {
  const shift = since - scenario.reached[status];
  const moved = Object.entries(scenario.reached).map(([each, time]) => [
    each,
    time + shift > since ? Infinity : time + shift,
  ]);
  const plannedAt = scenario.plannedAt + shift - (shift % (15 * MINUTE));
  return { ...scenario, plannedAt, reached: Object.fromEntries(moved) as Scenario['reached'] };
};

/** A month of finished trips, then those on Board, in the order that they were assigned. */
export const scenariosOf = ({ docks, tripsADay }: SampleCenter, now: number): Scenario[] => {
  const random = seededRandom(docks * 1_000_003);
  const newScenario = scenarioMaker(random);

  // A center with half the docks gets every second one.
  const onBoard = ON_BOARD.filter((_, index) => docks > 6 || index % 2 === 0).map(
    ([status, minutes, variation]) =>
      pausedIn({ ...newScenario(now), variation }, status, now - minutes * MINUTE),
  );

  const shifts = Array.from({ length: HISTORY_DAYS + 1 }, (_, day) => {
    const start = now - (now % DAY) - (HISTORY_DAYS - day) * DAY + SHIFT_START;
    const share = nth(SHARE_BY_WEEKDAY, new Date(start).getUTCDay());
    const length = Math.round(tripsADay * share * (0.8 + 0.4 * random()));
    return Array.from({ length }, (_, turn) =>
      newScenario(start + Math.round(((turn + random()) / length) * 11 * HOUR)),
    );
  });
  // History ends before Board's units arrive, so that no dock or unit is in use twice at once.
  const history = shifts.flat().filter(({ reached }) => reached.departed < now - 5 * HOUR);

  return [...history, ...onBoard].sort((a, b) => a.reached.assigned - b.reached.assigned);
};
