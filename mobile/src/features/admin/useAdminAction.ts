import { useQueryClient } from '@tanstack/react-query';
import { toast } from '../../components/toasts';
import { useOnlineAction } from '../yard/useOnlineAction';
import { useYard } from '../yard/useYard';
import { yardKeys } from '../yard/yardKeys';
import { ADMIN_READS } from './adminReads';

/** An admin change. It is done once the lists show it, and `announce` then says what happened. */
export const useAdminAction = <Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
  announce: (result: Result) => string,
) => {
  const queries = useQueryClient();
  const { center } = useYard();
  const affected = [yardKeys.setup(center.id), yardKeys.identity, ADMIN_READS];

  return useOnlineAction('Admin', async (input: Input) => {
    const result = await change(input);
    await Promise.all(affected.map((queryKey) => queries.invalidateQueries({ queryKey })));
    toast.good(announce(result));
    return result;
  });
};
