/** The only source of "now": SQL takes it as a parameter and never calls now(). */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
