export const useSyncedTrips = () => undefined;
