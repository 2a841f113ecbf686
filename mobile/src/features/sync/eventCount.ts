import { countText } from '@outgate/domain';

/** `1 event`, `2 events` */
export const eventCount = (count: number) =>
  `${countText(count)} ${count === 1 ? 'event' : 'events'}`;
