import { eventName, sealHiddenFrom, type Trip, type TripRecord } from '@outgate/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Unreachable } from '../../api/Unreachable';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { useQueuedEvents } from '../../data/queue/useQueue';
import { ChangeRow } from './ChangeRow';
import { ClearingRow } from './ClearingRow';
import { EventRow } from './EventRow';
import { QueuedRow } from './QueuedRow';
import { timelineEntries } from './timelineEntries';
import { VoidDialog } from './VoidDialog';

interface TimelineProps {
  trip: Trip;
  read: UseQueryResult<TripRecord>;
}

/** Everything that has happened to a trip, oldest first. */
export const Timeline = ({ trip, read }: TimelineProps) => {
  const record = read.data;
  const entries = timelineEntries(record, useQueuedEvents(trip.id));
  const hiddenSeal = sealHiddenFrom(useYard().user, trip);
  const types = useYardSetup().data?.event_types;
  const [voidingId, setVoidingId] = useState<string | null>(null);
  const voiding = record?.events.find(({ id }) => id === voidingId);

  const rows = entries.map((entry, index) => {
    const last = index === entries.length - 1;
    if ('op' in entry) return <QueuedRow key={entry.op.id} op={entry.op} last={last} />;
    if ('change' in entry) {
      return <ChangeRow key={entry.revision} change={entry.change} last={last} />;
    }
    if ('clearing' in entry) {
      const { clearing } = entry;
      return <ClearingRow key={`cleared ${clearing.event_id}`} clearing={clearing} last={last} />;
    }
    const { event } = entry;
    const name = eventName(event.type_key, types);
    return (
      <EventRow
        key={event.id}
        event={event}
        name={name}
        hiddenSeal={hiddenSeal}
        last={last}
        onVoid={setVoidingId}
      />
    );
  });

  return (
    <Card>
      <Section title="Timeline">
        {!record && <TimelineFallback read={read} />}
        {rows.length > 0 && (
          <View role="list" aria-label="Timeline">
            {rows}
          </View>
        )}
      </Section>
      {record && voiding && (
        <VoidDialog record={record} event={voiding} onClose={() => setVoidingId(null)} />
      )}
    </Card>
  );
};

const TimelineFallback = ({ read: { error, refetch } }: Pick<TimelineProps, 'read'>) => {
  if (!error) return <Skeleton rows={2} height={60} />;
  if (error instanceof Unreachable) {
    return (
      <Txt variant="small" tone="second">
        This trip’s earlier events will show when there is signal. You can still record new ones.
      </Txt>
    );
  }
  return (
    <Banner tone="bad" message={error.message} action={{ label: 'Retry', onPress: refetch }} />
  );
};
