export type * from './reports/figures.ts';
export * from './reports/period.ts';
export { reportOf, tripsCsvOf } from './reports/reportOf.ts';
export * from './reports/tallies.ts';
export * from './reports/tripsCsv.ts';
export { arrivalDelay, minutesOnSite } from './reports/visit.ts';
