import { requireCenter } from '@outgate/domain';
import { reportRangeSchema, type ReportRange } from '@outgate/domain/schemas';
import { inputFor } from './access.ts';
import type { Answers, Asking } from './answers.ts';
import { inCenter, recordsIn } from './records.ts';
import { reportOf, tripsCsvOf } from './reportOf.ts';

const scopeOf = ({ records, caller }: Asking, range: ReportRange) => {
  const { center, ...days } = inputFor({ caller }, 'readReports', reportRangeSchema, range);
  return {
    ...days,
    center: requireCenter(caller, center),
    now: records.now(),
    thresholds: inCenter(records.thresholds, center),
    event_types: inCenter(records.event_types, center),
  };
};

export const reportAnswers = {
  report: (asking, range) =>
    reportOf(recordsIn(asking.records, range.center), scopeOf(asking, range)),

  reportCsv(asking, range) {
    const { text, ...file } = tripsCsvOf(
      recordsIn(asking.records, range.center),
      scopeOf(asking, range),
    );
    return { ...file, bytes: new TextEncoder().encode(text) };
  },
} satisfies Partial<Answers>;
