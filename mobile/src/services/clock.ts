import { instantAt } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

const OFFSET_KEY = 'outgate.clock-offset';
const NOISE_MS = 500;

let offset = 0;

/** A reading of the phone's clock, such as a query's `dataUpdatedAt`, by the server's clock. */
export const correctedTime = (phoneMs: number) => instantAt(phoneMs + offset);

/** The true time, however wrong the phone's clock is. */
export const now = () => correctedTime(Date.now());

export const restoreClock = async () => {
  offset = Number(await AsyncStorage.getItem(OFFSET_KEY));
};

/**
 * Learns from a reply that has just arrived. The server stamped it somewhere within the round
 * trip, so a slow reply proves little, and the offset moves only when the reply contradicts it.
 */
export const correctClock = async (reply: { serverTime: number; roundTrip: number }) => {
  const margin = Math.round(reply.roundTrip / 2);
  const measured = reply.serverTime + margin - Date.now();
  if (Math.abs(measured - offset) <= margin + NOISE_MS) return;
  offset = measured;
  // On a full phone the offset still holds until the app closes, and the next reply renews it.
  await AsyncStorage.setItem(OFFSET_KEY, String(offset)).catch(() => undefined);
};
