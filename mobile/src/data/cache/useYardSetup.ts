import { naturalOrder, type YardSetup } from '@outgate/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { YardApi } from '../../api/Api';
import { useYard } from './useYard';
import { yardKeys } from './yardKeys';

export const setupQuery = (api: YardApi, centerId: string) =>
  queryOptions({
    queryKey: yardKeys.setup(centerId),
    queryFn: async (): Promise<YardSetup> => {
      const [docks, event_types, thresholds] = await Promise.all([
        api.docks(centerId),
        api.eventTypes(centerId),
        api.thresholds(centerId),
      ]);
      return {
        docks: docks.sort((a, b) => naturalOrder(a.label, b.label)),
        event_types,
        thresholds,
      };
    },
  });

/** The center's docks, event types and thresholds, deactivated ones too: cached and live. */
export const useYardSetup = () => {
  const { api, center } = useYard();
  return useQuery({ ...setupQuery(api, center.id), refetchOnMount: false });
};
