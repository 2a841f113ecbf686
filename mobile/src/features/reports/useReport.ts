import { MINUTE } from '@outgate/domain';
import type { ReportRange } from '@outgate/domain/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '../../components/toasts';
import { shareFile } from '../../services/sharing';
import { useSignal } from '../../store/signal';
import { useOnlineAction } from '../yard/useOnlineAction';
import { useYard } from '../yard/useYard';

/** Read again each minute and on coming back, not on every push: a year is too much for that. */
export const useReport = (range: ReportRange) => {
  const { api } = useYard();
  const focused = useIsFocused();
  const query = useQuery({
    queryKey: ['report', range],
    queryFn: () => api.report(range),
    subscribed: focused,
    refetchInterval: MINUTE,
  });

  const { refetch } = query;
  useEffect(() => {
    if (!focused) return undefined;
    return useSignal.subscribe(
      ({ reachable }) => reachable && void refetch({ cancelRefetch: false }),
    );
  }, [focused, refetch]);

  return query;
};

export const useCsvSharing = (range: ReportRange) => {
  const { api } = useYard();
  const { mutate, isPending } = useOnlineAction('Sharing a report', async () =>
    shareFile(await api.reportCsv(range)),
  );
  const onError = (error: Error) => toast.bad('The CSV could not be shared', error.message);
  return { busy: isPending, share: () => mutate(undefined, { onError }) };
};
