import { eventName, isOtherEvent, type TripRecord } from '@outgate/domain';
import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import type { SeenTrip } from '../../data/queue/pendingOp';
import { eventLook } from '../common/eventLook';
import { ChangeRow } from '../timeline/ChangeRow';
import { timelineEntries } from '../timeline/timelineEntries';
import { TimelineRow } from '../timeline/TimelineRow';

interface WhatChangedProps {
  record: TripRecord;
  since: SeenTrip;
}

/** The steps, voids and edits that a trip has had since it was last seen. */
export const WhatChanged = ({ record, since }: WhatChangedProps) => {
  const events = record.events.filter(
    ({ type_key, revision, voided_at }) =>
      !isOtherEvent(type_key) &&
      (revision > since.revision || (voided_at ?? '') > since.updated_at),
  );
  const changes = record.changes.filter(({ revision }) => revision > since.revision);
  const entries = timelineEntries({ events, changes }, []);
  if (entries.length === 0) return <Txt tone="second">Nothing has changed on this trip.</Txt>;

  return (
    <View role="list" aria-label="What changed">
      {entries.map((entry, index) => {
        const last = index === entries.length - 1;
        if ('change' in entry) return <ChangeRow key={index} change={entry.change} last={last} />;
        if (!('event' in entry)) return null;
        const { event } = entry;
        return (
          <TimelineRow
            key={index}
            {...eventLook(event.type_key)}
            title={eventName(event.type_key) + (event.voided ? ' voided' : '')}
            at={event.voided_at ?? event.occurred_at}
            by={event.voided_by_name ?? event.recorded_by_name}
            last={last}
          />
        );
      })}
    </View>
  );
};
