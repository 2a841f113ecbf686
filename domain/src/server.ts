// What only a server runs. It stays out of the index, all of which is in the app's first bundle.
export * from './commands/applyCommand.ts';
export { openTrip, type TripOpening } from './commands/planning.ts';
export * from './commands/yardEvents.ts';
export * from './reports/tallies.ts';
export * from './reports/tripsCsv.ts';
