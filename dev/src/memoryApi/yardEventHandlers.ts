import { idTaken, requireCenter, requirePhotosOf, requireVisible } from '@outgate/domain';
import {
  clearedYardEvent,
  newYardEvent,
  voidedYardEvent,
  type YardEventChange,
} from '@outgate/domain/server';
import { newYardEventSchema, reasonSchema } from '@outgate/domain/schemas';
import { parse } from './access.ts';
import type { CallContext, Handlers } from './handlers.ts';
import { storeRecord } from './stays.ts';
import { commandContext, tripHolding } from './tripWrites.ts';

const visibleEvent = ({ records, caller }: CallContext, id: string) =>
  requireVisible(caller, records.yardEvents.get(id), 'Event');

const changeEvent =
  (change: YardEventChange) => (context: CallContext, id: string, text: string) => {
    const { reason } = parse(reasonSchema, { reason: text });
    const event = visibleEvent(context, id);
    const next = change(event, reason, commandContext(context, event.center_id));
    return { event: next ? storeRecord(context, next) : event };
  };

export const yardEventHandlers = {
  yardEvent: (context, id) => ({ event: visibleEvent(context, id) }),

  recordYardEvent(context, input) {
    const { records, caller } = context;
    const entry = parse(newYardEventSchema, input);
    const center = requireCenter(caller, entry.center_id);
    const stored = records.yardEvents.get(entry.id);
    if (stored?.center_id === center.id) return { event: stored };

    const event = newYardEvent(entry, commandContext(context, center.id));
    requirePhotosOf(event, (path) => records.photos.get(path));
    if (stored ?? tripHolding(records, event.id)) throw idTaken('event');
    return { event: storeRecord(context, event) };
  },

  voidYardEvent: changeEvent(voidedYardEvent),
  clearYardEventFlag: changeEvent(clearedYardEvent),
} satisfies Partial<Handlers>;
