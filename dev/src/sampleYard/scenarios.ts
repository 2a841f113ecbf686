import { DAY, HOUR, MINUTE, addDays, instantAt, localDay, type YardStatus } from '@outgate/domain';
import {
  LARGE_FLEET,
  ROUTES,
  SMALL_FLEET,
  nth,
  type Route,
  type SampleCenter,
  type Unit,
} from './roster.ts';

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
  dispatched: 0.1,
};

type CommonVariation = keyof typeof VARIATION_ODDS;

/** The rare ones are never drawn, and only the trips listed below have them. */
export type Variation =
  | CommonVariation
  | 'failedCheck'
  | 'otherUnit'
  | 'turnedAway'
  | 'cameBack'
  | 'leftDock'
  | 'leftLoaded'
  | 'cancelledAtDock'
  | 'billingVoided';

/** One trip's plan and step times. Steps timed in the future are not recorded. */
export interface Scenario {
  unit: Unit;
  route: Route;
  pallets: number;
  /** An index into the center's docks. */
  dockNumber: number;
  plannedAt: number;
  reached: Record<YardStatus, number>;
  variation: Variation | undefined;
  /** One of the trips that are kept on Board to be looked at. */
  isPaused: boolean;
}

type PausedTrip = [status: YardStatus, minutesInStatus: number, variation?: Variation];

/** On the Board of both centers, whenever the sample is made. */
const ON_BOARD: PausedTrip[] = [
  ['loading', 28, 'wrongDock'],
  ['loading', 104, 'damage'],
  ['loaded', 12, 'sealReplaced'],
  ['loading', 9],
  ['billed', 6],
  ['loaded', 27, 'inspected'],
  ['arrived', 73, 'failedCheck'],
  ['billed', 41],
  ['assigned', 25],
  ['arrived', 14, 'dispatched'],
  ['assigned', 62, 'driverChanged'],
  ['assigned', 138],
  ['assigned', 190],
  ['departed', 35, 'wrongSeal'],
  ['assigned', 4],
  ['departed', 130, 'billingTypo'],
  ['arrived', 3, 'otherUnit'],
  ['assigned', 95, 'cancelled'],
];

const ON_LARGE_BOARD: PausedTrip[] = [
  ...ON_BOARD,
  ['arrived', 50, 'turnedAway'],
  ['arrived', 45, 'cameBack'],
  ['loaded', 20, 'leftDock'],
  ['loaded', 35, 'leftLoaded'],
  ['loading', 30, 'cancelledAtDock'],
  ['departed', 15, 'billingVoided'],
];

const HISTORY_DAYS = 30;
/** 06:00 in both centers. */
const SHIFT_START = 12 * HOUR;
/** From 16:00 in both centers to midnight UTC. */
const PLANNED_AHEAD = 2 * HOUR;
const QUARTER = 15 * MINUTE;
const SHARE_BY_WEEKDAY = [0.3, 1.1, 1, 0.9, 1.1, 1.3, 0.6];

/** A seeded generator of numbers from 0 up to 1, so that every run is the same. */
const seededRandom = (seed: number) => () => (seed = (seed * 48_271) % 0x7fffffff) / 0x7fffffff;

const scenarioMaker = (random: () => number, fleet: Unit[]) => {
  let made = 0;
  /** Usually near `least` minutes, and now and then near `most`. */
  const lasting = (least: number, most: number) =>
    Math.round((least + (most - least) * random() * random()) * MINUTE);
  const anyVariation = () =>
    (Object.keys(VARIATION_ODDS) as CommonVariation[]).find(
      (variation) => random() < VARIATION_ODDS[variation],
    );

  return (assigned: number): Scenario => {
    // In rotation, so that no unit is in the yard twice.
    const unit = nth(fleet, made++);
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
      dockNumber: 0,
      plannedAt: Math.round(planned / QUARTER) * QUARTER,
      reached: { assigned, arrived, loading, loaded, billed, departed },
      variation: anyVariation(),
      isPaused: false,
    };
  };
};

type NewScenario = ReturnType<typeof scenarioMaker>;

const withTimes = (scenario: Scenario, change: (time: number) => number): Scenario => {
  const times = Object.entries(scenario.reached).map(([status, time]) => [status, change(time)]);
  return { ...scenario, reached: Object.fromEntries(times) as Scenario['reached'] };
};

const shifted = (scenario: Scenario, shift: number) => ({
  ...withTimes(scenario, (time) => time + shift),
  plannedAt: scenario.plannedAt + shift - (shift % QUARTER),
});

/** Shifts a scenario so that it reached `status` at the given time, and has gone no further. */
const pausedIn = (scenario: Scenario, status: YardStatus, since: number) =>
  withTimes(shifted(scenario, since - scenario.reached[status]), (time) =>
    time > since ? Infinity : time,
  );

/** A month of day shifts, whose trips are assigned as they come up. */
const pastMonth = (
  { tripsADay }: SampleCenter,
  now: number,
  newScenario: NewScenario,
  random: () => number,
) => {
  const shifts = Array.from({ length: HISTORY_DAYS + 1 }, (_, day) => {
    const start = now - (now % DAY) - (HISTORY_DAYS - day) * DAY + SHIFT_START;
    const share = nth(SHARE_BY_WEEKDAY, new Date(start).getUTCDay());
    const length = Math.round(tripsADay * share * (0.8 + 0.4 * random()));
    return Array.from({ length }, (_, turn) =>
      newScenario(start + Math.round(((turn + random()) / length) * 11 * HOUR)),
    );
  });
  // It ends before Board's units arrive, so that no unit is in the yard twice at once.
  return shifts.flat().filter(({ reached }) => reached.departed < now - 5 * HOUR);
};

/**
 * Yesterday, today and tomorrow, worked round the clock and each planned the afternoon before. The
 * busiest hour is the one just past, and tomorrow's list is in, whenever the sample is made.
 */
const plannedDays = (
  { tripsADay, timezone }: SampleCenter,
  now: number,
  newScenario: NewScenario,
) => {
  const dayOf = (time: number) => localDay(instantAt(time), timezone);
  const days = [-1, 0, 1].map((offset) => addDays(dayOf(now), offset));
  const appointments = [-2, -1, 0, 1, 2].flatMap((offset) =>
    Array.from({ length: tripsADay }, (_, turn) => {
      const fromPeak = (2 * turn) / tripsADay - 1;
      const time = now - HOUR + offset * DAY + (0.66 * fromPeak + 0.34 * fromPeak ** 3) * 12 * HOUR;
      return Math.round(time / QUARTER) * QUARTER;
    }),
  );
  return appointments
    .map((time) => {
      const drawn = newScenario(now);
      const scenario = shifted(drawn, time - drawn.plannedAt);
      const assigned = Math.min(Date.parse(dayOf(time)) - PLANNED_AHEAD, now - 3 * HOUR);
      return { ...scenario, reached: { ...scenario.reached, assigned } };
    })
    .filter(({ plannedAt }) => days.includes(dayOf(plannedAt)));
};

const dockTakenAt = ({ reached, variation }: Scenario) =>
  variation === 'dispatched' ? reached.arrived : reached.loading;

/** Gives each unit, in turn, the dock that has been free the longest. */
const withDocks = (scenarios: Scenario[], docks: number, now: number) => {
  const freeSince = Array.from({ length: docks }, () => 0);
  const takenAt = (scenario: Scenario) => Math.min(dockTakenAt(scenario), now + 1);
  return [...scenarios]
    .sort((a, b) => takenAt(a) - takenAt(b))
    .map((scenario) => {
      if (takenAt(scenario) > now) return scenario;
      const dockNumber = freeSince.indexOf(Math.min(...freeSince));
      freeSince[dockNumber] = scenario.reached.departed;
      return { ...scenario, dockNumber };
    });
};

/** All of a center's trips, in the order that they were assigned. */
export const scenariosOf = (center: SampleCenter, now: number): Scenario[] => {
  const { docks, plansAhead } = center;
  const random = seededRandom(docks * 1_000_003);
  const paused = plansAhead ? ON_LARGE_BOARD : ON_BOARD;
  // The paused trips' units stay in the yard, so the large center's other trips do without them.
  const newScenario = scenarioMaker(
    random,
    plansAhead ? LARGE_FLEET.slice(0, paused.length) : SMALL_FLEET,
  );

  const onBoard = paused.map(([status, minutes, variation]) => {
    const scenario = { ...newScenario(now), variation, isPaused: true };
    return pausedIn(scenario, status, now - minutes * MINUTE);
  });
  const routine = plansAhead
    ? plannedDays(center, now, scenarioMaker(random, LARGE_FLEET.slice(paused.length)))
    : pastMonth(center, now, newScenario, random);

  return withDocks([...routine, ...onBoard], docks, now).sort(
    (a, b) => a.reached.assigned - b.reached.assigned || a.plannedAt - b.plannedAt,
  );
};
