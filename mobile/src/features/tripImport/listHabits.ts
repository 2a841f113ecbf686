import type { ImportAnswers, ImportReading } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** How a center writes its lists, kept so that nobody is asked the same thing every morning. */
interface ListHabits extends Pick<ImportAnswers, 'date_order' | 'columns'> {
  /** The headings that `columns` was chosen for. */
  layout?: string;
}

export const layoutOf = ({ columns }: ImportReading) =>
  columns.map(({ heading }) => heading).join('\n');

const keyOf = (centerId: string) => `outgate.list-habits.${centerId}`;

export const recallHabits = async (centerId: string) =>
  JSON.parse((await AsyncStorage.getItem(keyOf(centerId))) ?? '{}') as ListHabits;

export const keepHabits = async (centerId: string, learned: ListHabits) => {
  const habits = { ...(await recallHabits(centerId)), ...learned };
  // On a full phone the import still goes ahead, and the question comes again next time.
  await AsyncStorage.setItem(keyOf(centerId), JSON.stringify(habits)).catch(() => undefined);
};
