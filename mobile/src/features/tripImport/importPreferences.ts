import type { ImportAnswers, ImportReading } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** A center's date order, encoding and column choices, remembered from one import to the next. */
interface ImportPreferences extends Pick<ImportAnswers, 'date_order' | 'encoding' | 'columns'> {
  /** The headings that `columns` was chosen for. */
  layout?: string;
}

export const layoutOf = ({ columns }: ImportReading) =>
  columns.map(({ heading }) => heading).join('\n');

const keyOf = (centerId: string) => `outgate.list-habits.${centerId}`;

export const loadPreferences = async (centerId: string) =>
  JSON.parse((await AsyncStorage.getItem(keyOf(centerId))) ?? '{}') as ImportPreferences;

export const savePreferences = async (centerId: string, learned: ImportPreferences) => {
  const merged = { ...(await loadPreferences(centerId)), ...learned };
  // If storage is full the import still goes ahead, and the question comes again next time.
  await AsyncStorage.setItem(keyOf(centerId), JSON.stringify(merged)).catch(() => undefined);
};
