import { loadTimeZones, type TimeZoneTables } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

const TABLES_KEY = 'outgate.time-zones';

/** Every zone's table that this phone was sent. Like queued events, they outlast a session. */
export const useTimeZones = create<TimeZoneTables>(() => ({}));

useTimeZones.subscribe(loadTimeZones);

export const restoreTimeZones = async () => {
  const stored = await AsyncStorage.getItem(TABLES_KEY);
  useTimeZones.setState(JSON.parse(stored ?? '{}') as TimeZoneTables, true);
};

export const keepTimeZones = async (sent: TimeZoneTables) => {
  const before = useTimeZones.getState();
  const tables = replaceEqualDeep(before, { ...before, ...sent });
  useTimeZones.setState(tables, true);
  // If storage is full, they last until the app closes, and are fetched again at the next start.
  await AsyncStorage.setItem(TABLES_KEY, JSON.stringify(tables)).catch(() => undefined);
};
