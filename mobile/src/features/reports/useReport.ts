import { MINUTE } from '@outgate/domain';
import type { ReportRange } from '@outgate/domain/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { toast } from '../../components/toasts';
import { useOnlineAction } from '../../data/cache/useOnlineAction';
import { useYard } from '../../data/cache/useYard';
import { shareFile } from '../../services/sharing';

/** Refetched each minute and on return, not on every push, since a year's report is costly. */
export const useReport = (range: ReportRange) => {
  const { api } = useYard();
  return useQuery({
    queryKey: ['report', range],
    queryFn: () => api.report(range),
    subscribed: useIsFocused(),
    refetchInterval: MINUTE,
  });
};

export const useCsvSharing = (range: ReportRange) => {
  const { api } = useYard();
  const { mutate, isPending } = useOnlineAction('Sharing a report', async () =>
    shareFile(await api.reportCsv(range)),
  );
  const onError = (error: Error) => toast.bad('The CSV could not be shared', error.message);
  return { busy: isPending, share: () => mutate(undefined, { onError }) };
};
