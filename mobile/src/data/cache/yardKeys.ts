/** Where the shared reads sit in the query cache. */
export const yardKeys = {
  identity: ['identity'],
  timeZones: (names: string[]) => ['timeZones', ...names],
  board: (centerId: string) => ['board', centerId],
  /** Marks a Board that was cut down to fit in storage, by having the same `dataUpdatedAt`. */
  partialBoard: (centerId: string) => ['partialBoard', centerId],
  yardEvents: (centerId: string) => ['yardEvents', centerId],
  setup: (centerId: string) => ['setup', centerId],
  record: (tripId: string) => ['record', tripId],
  admin: (centerId: string) => ['admin', centerId],
  /** Any query whose key starts with this is read again when one of the center's trips changes. */
  lists: (centerId: string) => ['lists', centerId],
};
