import { DAY, HOUR, MINUTE, type YardStatus } from '@outgate/domain';
import { ROUTES, UNITS, type Route, type SampleCenter, type Unit } from './roster.ts';

/** How often each departure from routine happens. */
const TWIST_ODDS = {
  cancelled: 0.04,
  driverChanged: 0.04,
  inspected: 0.12,
  wrongDock: 0.04,
  damage: 0.04,
  sealReplaced: 0.03,
  wrongSeal: 0.015,
  billingTypo: 0.02,
};

export type Twist = keyof typeof TWIST_ODDS;

/** One trip's life. Whatever is timed after the present has not happened. */
export interface Story {
  unit: Unit;
  route: Route;
  pallets: number;
  /** Counted round the center's docks. */
  dockNumber: number;
  plannedAt: number;
  reached: Record<YardStatus, number>;
  twist: Twist | undefined;
}

/** The yard as it stands: each trip's status, its minutes in it, and what befell it. */
const ON_BOARD: [YardStatus, number, Twist?][] = [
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

/** The same rolls on every run, each from 0 up to 1. */
const dice = (seed: number) => () => (seed = (seed * 48_271) % 0x7fffffff) / 0x7fffffff;

const nth = <Item>(items: readonly Item[], index: number) =>
  items[Math.floor(index) % items.length] as Item;

const storyTeller = (roll: () => number) => {
  let told = 0;
  /** Usually near `least` minutes, and now and then near `most`. */
  const lasting = (least: number, most: number) =>
    Math.round((least + (most - least) * roll() * roll()) * MINUTE);
  const anyTwist = () =>
    (Object.keys(TWIST_ODDS) as Twist[]).find((twist) => roll() < TWIST_ODDS[twist]);

  return (assigned: number): Story => {
    // In rotation, so that no unit is in the yard twice.
    const unit = nth(UNITS, ++told * 5);
    const arrived = assigned + lasting(55, 150);
    const loading = arrived + lasting(12, 90);
    const loaded = loading + lasting(35, 125);
    const billed = loaded + lasting(10, 75);
    const departed = billed + lasting(6, 40);
    const planned = arrived - (unit.tardiness + (roll() - 0.5) * 60) * MINUTE;
    return {
      unit,
      route: nth(ROUTES, roll() * ROUTES.length),
      pallets: 14 + Math.floor(roll() * 15),
      dockNumber: told,
      plannedAt: Math.round(planned / (15 * MINUTE)) * 15 * MINUTE,
      reached: { assigned, arrived, loading, loaded, billed, departed },
      twist: anyTwist(),
    };
  };
};

/** Moves a story so that it reached `status` at the given time, and has gone no further. */
const pausedIn = (story: Story, status: YardStatus, since: number): Story => {
  const shift = since - story.reached[status];
  const moved = Object.entries(story.reached).map(([each, time]) => [
    each,
    time + shift > since ? Infinity : time + shift,
  ]);
  const plannedAt = story.plannedAt + shift - (shift % (15 * MINUTE));
  return { ...story, plannedAt, reached: Object.fromEntries(moved) as Story['reached'] };
};

/** A month of finished trips, then those on Board, in the order that they were assigned. */
export const storiesOf = ({ docks, tripsADay }: SampleCenter, now: number): Story[] => {
  const roll = dice(docks * 1_000_003);
  const tell = storyTeller(roll);

  // A center with half the docks gets every second one.
  const onBoard = ON_BOARD.filter((_, index) => docks > 6 || index % 2 === 0).map(
    ([status, minutes, twist]) => pausedIn({ ...tell(now), twist }, status, now - minutes * MINUTE),
  );

  const shifts = Array.from({ length: HISTORY_DAYS + 1 }, (_, day) => {
    const start = now - (now % DAY) - (HISTORY_DAYS - day) * DAY + SHIFT_START;
    const share = nth(SHARE_BY_WEEKDAY, new Date(start).getUTCDay());
    const length = Math.round(tripsADay * share * (0.8 + 0.4 * roll()));
    return Array.from({ length }, (_, turn) =>
      tell(start + Math.round(((turn + roll()) / length) * 11 * HOUR)),
    );
  });
  // The past is over before Board's units arrive, so that none shares a dock or is in two places.
  const history = shifts.flat().filter(({ reached }) => reached.departed < now - 5 * HOUR);

  return [...history, ...onBoard].sort((a, b) => a.reached.assigned - b.reached.assigned);
};
