import {
  localDay,
  OPEN_STATUSES,
  presetPeriods,
  weekOf,
  type Center,
  type Day,
  type OpenStatus,
  type Period,
} from '@outgate/domain';
import { reportRangeSchema } from '@outgate/domain/schemas';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import type { ReportParams } from '../../routes';

/** Fixed dates, or a preset with its key. */
export type ChosenPeriod = Period & { key?: string };

export interface ReportChoice {
  center: Center;
  period: ChosenPeriod;
  carrier?: string;
  /** Narrows Ran late. */
  stage?: OpenStatus;
  /** An event type's key, which narrows the log. */
  type?: string;
  /** In that center. */
  today: Day;
  /** Why the address's own choice was not used, if it was not. */
  problem?: string;
}

export type ChoiceChange = Partial<Omit<ReportChoice, 'today' | 'problem'>>;

export const rangeOf = ({ center, period: { from, to }, carrier }: ReportChoice) => ({
  center: center.id,
  from,
  to,
  carrier,
});

/** The address that `useReportChoice` reads as this choice. */
export const paramsOf = ({ center, period, carrier, stage, type }: ReportChoice): ReportParams => ({
  center: center.code,
  ...(period.key ? { range: period.key } : { from: period.from, to: period.to }),
  ...(carrier && { carrier }),
  ...(stage && { stage }),
  ...(type && { type }),
});

/** The center and range in the address. If missing or invalid, this week in the current center. */
export const useReportChoice = (params: ReportParams = {}): ReportChoice => {
  const yard = useYard();
  const { center: code = yard.center.code, range, from, to } = params;
  const named = yard.centers.find((center) => center.code === code);
  const center = named ?? yard.center;
  const today = useNow((time) => localDay(time, center.timezone));
  const usual = {
    center,
    today,
    period: { ...weekOf(today), key: 'this-week' },
    carrier: params.carrier || undefined,
    stage: OPEN_STATUSES.find((stage) => stage === params.stage),
    type: params.type || undefined,
  };

  if (!named) return { ...usual, problem: 'You do not work in the center that this link names' };
  if (range) {
    const preset = presetPeriods(today).find(({ key }) => key === range);
    return preset
      ? { ...usual, period: preset }
      : { ...usual, problem: 'This link names a range that does not exist' };
  }
  if (!from && !to) return usual;
  const { data, error } = reportRangeSchema.safeParse({ center: center.id, from, to });
  return data
    ? { ...usual, period: { from: data.from, to: data.to } }
    : { ...usual, problem: error.issues[0]?.message };
};
