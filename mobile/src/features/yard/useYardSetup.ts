import { byCount, type YardSetup } from '@outgate/domain';
import { useQuery } from '@tanstack/react-query';
import { useYard } from './useYard';
import { yardKeys } from './yardKeys';

/** The center's docks, event types and thresholds, deactivated ones too: cached and live. */
export const useYardSetup = () => {
  const { api, center } = useYard();
  return useQuery({
    queryKey: yardKeys.setup(center.id),
    queryFn: async (): Promise<YardSetup> => {
      const [docks, event_types, thresholds] = await Promise.all([
        api.docks(center.id),
        api.eventTypes(center.id),
        api.thresholds(center.id),
      ]);
      return { docks: docks.sort((a, b) => byCount(a.label, b.label)), event_types, thresholds };
    },
    refetchOnMount: false,
  });
};
