import { eventsCsvFor, loggedTypeKeys, requireCenter, type ReportScope } from '@outgate/domain';
import {
  logQuerySchema,
  logRangeSchema,
  reportQuerySchema,
  reportRangeSchema,
  type LogRange,
  type ReportQuery,
} from '@outgate/domain/schemas';
import { inputFor } from './access.ts';
import type { Handlers, CallContext } from './handlers.ts';
import { logOf } from './logOf.ts';
import { inCenter, pageOf, recordsIn, yardEventsIn } from './records.ts';
import { reportOf, tripsCsvOf } from './reportOf.ts';

const scopeOf = (
  { records, caller }: CallContext,
  { center, ...asked }: ReportQuery & LogRange,
): ReportScope => ({
  ...asked,
  center: requireCenter(caller, center),
  now: records.now(),
  thresholds: inCenter(records.thresholds, center),
  event_types: inCenter(records.event_types, center),
});

const logFor = ({ records }: CallContext, scope: ReportScope) => {
  const typeKeys = loggedTypeKeys(scope);
  const { id } = scope.center;
  return logOf(recordsIn(records, id), scope, yardEventsIn(records, id)).filter(({ type_key }) =>
    typeKeys.includes(type_key),
  );
};

export const reportHandlers = {
  report: (context, query) =>
    reportOf(
      recordsIn(context.records, query.center),
      scopeOf(context, inputFor(context, 'readReports', reportQuerySchema, query)),
      yardEventsIn(context.records, query.center),
    ),

  reportCsv(context, range) {
    const { text, ...file } = tripsCsvOf(
      recordsIn(context.records, range.center),
      scopeOf(context, inputFor(context, 'readReports', reportRangeSchema, range)),
    );
    return { ...file, bytes: new TextEncoder().encode(text) };
  },

  eventLog(context, query) {
    const { cursor, limit, ...range } = inputFor(context, 'readReports', logQuerySchema, query);
    return pageOf(logFor(context, scopeOf(context, range)), { cursor, limit });
  },

  eventLogCsv(context, range) {
    const scope = scopeOf(context, inputFor(context, 'readReports', logRangeSchema, range));
    const { name, mime, head, lineOf } = eventsCsvFor(scope);
    const text = head + logFor(context, scope).map(lineOf).join('');
    return { name, mime, bytes: new TextEncoder().encode(text) };
  },
} satisfies Partial<Handlers>;
