import { CURRENCIES, DEFAULT_CURRENCY, type Currency } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

const KEY = 'outgate.currency';

// It only saves a tap, so storage that is full or unreadable must never fail a billing.
export const rememberCurrency = (currency: Currency) =>
  AsyncStorage.setItem(KEY, currency).catch(() => undefined);

/** The currency of the last billing saved on this device; undefined while that is being read. */
export const useLastCurrency = () => {
  const { data, isPending } = useQuery({
    queryKey: [KEY],
    queryFn: () => AsyncStorage.getItem(KEY),
    gcTime: 0,
  });
  return isPending ? undefined : (CURRENCIES.find((known) => known === data) ?? DEFAULT_CURRENCY);
};
