import type { Day } from '@outgate/domain';
import { GENERAL_TIME_RANK, likeliest, namesOtherMoment, type HeadingSense } from './headings.ts';
import { mapYielding } from './mapYielding.ts';
import { readWrittenTime } from './writtenTime.ts';

/** A column, with its first values and what its heading names. */
export interface SampledColumn extends Partial<HeadingSense> {
  index: number;
  heading: string;
  values: string[];
}

const judge = (column: SampledColumn, today: Day) => {
  const times = column.values.flatMap((value) => readWrittenTime(value, today) ?? []);
  const hasDates = times.some(({ date }) => date);
  // Exports pad a plain date with midnight.
  const hasClocks = times.some(({ date, minutes }) => !date || minutes);
  return {
    ...column,
    hasDates,
    hasClocks,
    isMostlyTimes: 2 * times.length > column.values.length,
    rank: (column.rank ?? Infinity) - (hasDates && hasClocks ? 0.5 : 0),
  };
};

type JudgedColumn = ReturnType<typeof judge>;

/** The column with the date and the one with the time, which may be the same. */
const byHeading = (named: JudgedColumn[]) => {
  const dated = named.filter(({ hasDates }) => hasDates);
  const clocks = named.filter(({ hasDates, hasClocks }) => hasClocks && !hasDates);
  // Where nothing could be read, the column is still taken, so that each row says what is wrong.
  const unread = named.filter(
    (column) => !column.hasDates && !column.hasClocks && column.values.length > 0,
  );

  const [date] = likeliest(dated.length > 0 ? dated : unread);
  if (dated.length > 0 && !date) return [];
  // An equally ranked column of times is read too, so that rows where the two disagree are reported.
  if (date?.hasClocks) {
    return [date, ...likeliest(clocks.filter(({ rank }) => rank <= Math.ceil(date.rank)))];
  }
  return [...(date ? [date] : []), ...likeliest(clocks.length > 0 ? clocks : unread)];
};

const isGeneral = ({ rank }: JudgedColumn) => Math.ceil(rank) === GENERAL_TIME_RANK;

const isBareNumbers = ({ values }: JudgedColumn) =>
  values.every((value) => /^\d+([.,/]\d+|[ap])?$/i.test(value));

/** A weight or a count can pass for a time, so numbers count only beside times written the same way. */
const isWrittenLike = (column: JudgedColumn, chosen: JudgedColumn | undefined) => {
  const shapeOf = (of?: JudgedColumn) => of?.values[0]?.replace(/\d/g, '0');
  return !isBareNumbers(column) || shapeOf(column) === shapeOf(chosen);
};

/** The columns that could hold the date or the time as well as the chosen ones do. */
const rivalsOf = (chosen: JudgedColumn[], others: JudgedColumn[]) => {
  const date = chosen.find(({ hasDates }) => hasDates);
  const clock = chosen.findLast(({ hasClocks }) => hasClocks);
  return others.filter((other) => {
    const hasDates = other.hasDates && isWrittenLike(other, date);
    const hasClocks = other.hasClocks && isWrittenLike(other, clock);
    // In "Loading date, Created, Time" the time may be that of the creation.
    const ownsClock = hasDates && !hasClocks && clock !== date && clock?.index === other.index + 1;
    if (ownsClock && isGeneral(clock)) return true;
    if (namesOtherMoment(other.heading)) return false;
    return (hasDates && (!date || isGeneral(date))) || (hasClocks && (!clock || isGeneral(clock)));
  });
};

/** The columns that hold the planned time or, where that is open, those for the person to choose from. */
export const findTimeColumns = async (columns: SampledColumn[], today: Day) => {
  const free = columns.filter(({ field = 'planned_load_at' }) => field === 'planned_load_at');
  const judged = await mapYielding(free, (column) => judge(column, today));
  const named = judged.filter(({ field }) => field);
  const chosen = byHeading(named);
  const others = judged.filter((column) => column.isMostlyTimes && !chosen.includes(column));
  const rivals = named.length > 0 ? rivalsOf(chosen, others) : [];
  return rivals.length > 0 ? { chosen: [], open: [...chosen, ...rivals] } : { chosen, open: [] };
};
