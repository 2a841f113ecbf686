import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { toast } from '../../components/toasts';
import { useOnlineAction } from '../../data/cache/useOnlineAction';
import { useYard } from '../../data/cache/useYard';
import { yardKeys } from '../../data/cache/yardKeys';

/** The center's people by name, deactivated ones too. */
export const usePeople = ({ refetchOnMount = true } = {}) => {
  const { api, center } = useYard();
  return useQuery({
    queryKey: [...yardKeys.admin(center.id), 'people'],
    queryFn: async () => (await api.users(center.id)).sort((a, b) => a.name.localeCompare(b.name)),
    refetchOnMount,
  });
};

/** The center's keys, newest first, revoked and expired ones too. */
export const useKeys = () => {
  const { api, center } = useYard();
  return useQuery({
    queryKey: [...yardKeys.admin(center.id), 'keys'],
    queryFn: () => api.keys(center.id),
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

/** A success message, or a title and a caveat where the change did less than was asked. */
export type Announcement = string | [title: string, caveat: string];

/** An admin change. It is done once the lists show it, and `announce` then says what happened. */
export const useAdminAction = <Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
  announce: (result: Result) => Announcement,
) => {
  const queries = useQueryClient();
  const { center } = useYard();
  const affected = [yardKeys.setup(center.id), yardKeys.identity, yardKeys.admin(center.id)];

  return useOnlineAction('Admin', async (input: Input) => {
    const result = await change(input);
    await Promise.all(affected.map((queryKey) => queries.invalidateQueries({ queryKey })));
    const news = announce(result);
    if (typeof news === 'string') toast.good(news);
    else toast.note(...news);
    return result;
  });
};
