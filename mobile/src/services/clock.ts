import { instantAt } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

const OFFSET_KEY = 'outgate.clock-offset';
const NOISE_MS = 500;

let offset = 0;

/** A reading of the phone's clock, such as a query's `dataUpdatedAt`, by the server's clock. */
export const correctedTime = (phoneMs: number) => instantAt(phoneMs + offset);

/** The current time, corrected to the server's clock. */
export const now = () => correctedTime(Date.now());

export const restoreClock = async () => {
  offset = Number(await AsyncStorage.getItem(OFFSET_KEY));
};

/**
 * Updates the offset from a reply that has just arrived. The server's time lies somewhere within
 * the round trip, so the offset moves only when it is outside that range.
 */
export const correctClock = async (reply: { serverTime: number; roundTrip: number }) => {
  const margin = Math.round(reply.roundTrip / 2);
  const measured = reply.serverTime + margin - Date.now();
  if (Math.abs(measured - offset) <= margin + NOISE_MS) return;
  offset = measured;
  // If storage is full, the offset lasts until the app closes, and the next reply sets it again.
  await AsyncStorage.setItem(OFFSET_KEY, String(offset)).catch(() => undefined);
};
