import { MINUTE } from '@outgate/domain';
import type { LogRange, ReportQuery } from '@outgate/domain/schemas';
import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useYard } from '../../data/cache/useYard';

/** Refetched each minute and on return, not on every push, since a year's report is costly. */
export const useReport = ({ late_stage, ...range }: ReportQuery) => {
  const { api } = useYard();
  const ofRange = ['report', range];
  return useQuery({
    queryKey: [...ofRange, late_stage],
    queryFn: () => api.report({ ...range, late_stage }),
    // Another stage changes only one list, so the rest stays on screen meanwhile.
    placeholderData: (shown, query) =>
      query && hashKey(query.queryKey.slice(0, -1)) === hashKey(ofRange) ? shown : undefined,
    subscribed: useIsFocused(),
    refetchInterval: MINUTE,
  });
};

/** Not refetched on a push, since new events would move the rows that are being read. */
export const useEventLog = (range: LogRange) => {
  const { api } = useYard();
  return useInfiniteQuery({
    queryKey: ['eventLog', range.center, range],
    queryFn: ({ pageParam }) => api.eventLog({ ...range, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    // Or a return would read every page again.
    gcTime: 0,
  });
};
