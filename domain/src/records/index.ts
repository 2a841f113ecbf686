export * from './events.ts';
export * from './flags.ts';
export * from './keys.ts';
export * from './people.ts';
export * from './reports.ts';
export * from './setup.ts';
export * from './tripImport.ts';
export * from './trips.ts';
