import { useQuery } from '@tanstack/react-query';
import { useAllQueued } from '../queue/useQueue';
import { asYardOp } from '../queue/yardProjection';
import { useYard } from './useYard';
import { useYardEvents } from './useYardEvents';
import { yardKeys } from './yardKeys';

/**
 * One event with no trip: `op` while it is only in this device's queue, then `event`. A visitor
 * inside and a flagged event are there with no signal too.
 */
export const useYardEvent = (eventId: string) => {
  const { api, center, centers } = useYard();
  const op = useAllQueued().find(
    ({ id, center_id }) => id === eventId && centers.some((own) => own.id === center_id),
  );
  const listed = useYardEvents().find(({ id }) => id === eventId);
  const {
    data: read,
    error,
    refetch,
  } = useQuery({
    queryKey: [...yardKeys.lists(center.id), 'yardEvent', eventId],
    queryFn: async () => (await api.yardEvent(eventId)).event,
    enabled: !op,
  });
  const event = listed && listed.revision > (read?.revision ?? 0) ? listed : read;
  return { event, op: event ? undefined : op && asYardOp(op), error, refetch };
};
