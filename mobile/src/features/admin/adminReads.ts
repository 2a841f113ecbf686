import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useYard } from '../../data/cache/useYard';
import { yardKeys } from '../../data/cache/yardKeys';

/** The center's people by name, deactivated ones too. */
export const usePeople = () => {
  const { api, center } = useYard();
  return useQuery({
    queryKey: [...yardKeys.admin(center.id), 'people'],
    queryFn: async () => (await api.users(center.id)).sort((a, b) => a.name.localeCompare(b.name)),
  });
};

/** The center's admin changes, newest first. */
export const useChangeLog = () => {
  const { api, center } = useYard();
  return useInfiniteQuery({
    queryKey: [...yardKeys.admin(center.id), 'log'],
    queryFn: ({ pageParam }) => api.adminLog({ center: center.id, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
};
