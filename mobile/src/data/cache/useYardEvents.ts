import type { YardEvent } from '@outgate/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useYard } from './useYard';
import { yardKeys } from './yardKeys';

const NONE: YardEvent[] = [];

/** The visitors inside and the flagged events with no trip. They come with each read of Board. */
export const useYardEvents = () => {
  const queryKey = yardKeys.yardEvents(useYard().center.id);
  return useQuery<YardEvent[]>({ queryKey, queryFn: skipToken }).data ?? NONE;
};
