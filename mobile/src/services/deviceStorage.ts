import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where cached reads are saved. They are by far the largest item, and can be fetched again. */
export const READS_KEY = 'outgate.reads';

let evictions = 0;

export const timesReadsGaveWay = () => evictions;

/** Runs a write. If it fails, as on full storage, drops the saved reads and tries once more. */
export const withCacheEviction = (write: () => Promise<void>) =>
  write().catch(async () => {
    await AsyncStorage.removeItem(READS_KEY);
    evictions++;
    await write();
  });

/** AsyncStorage, for what cannot be fetched again. */
export const deviceStorage = {
  ...AsyncStorage,
  setItem: (key: string, value: string) =>
    withCacheEviction(() => AsyncStorage.setItem(key, value)),
};
