import { requireCenter } from '@outgate/domain';
import { reportRangeSchema, type ReportRange } from '@outgate/domain/schemas';
import { inputFor } from './access.ts';
import type { Handlers, CallContext } from './handlers.ts';
import { inCenter, recordsIn, yardEventsIn } from './records.ts';
import { reportOf, tripsCsvOf } from './reportOf.ts';

const scopeOf = ({ records, caller }: CallContext, range: ReportRange) => {
  const { center, ...days } = inputFor({ caller }, 'readReports', reportRangeSchema, range);
  return {
    ...days,
    center: requireCenter(caller, center),
    now: records.now(),
    thresholds: inCenter(records.thresholds, center),
    event_types: inCenter(records.event_types, center),
  };
};

export const reportHandlers = {
  report: (context, range) =>
    reportOf(
      recordsIn(context.records, range.center),
      scopeOf(context, range),
      yardEventsIn(context.records, range.center),
    ),

  reportCsv(context, range) {
    const { text, ...file } = tripsCsvOf(
      recordsIn(context.records, range.center),
      scopeOf(context, range),
    );
    return { ...file, bytes: new TextEncoder().encode(text) };
  },
} satisfies Partial<Handlers>;
