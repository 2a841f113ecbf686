import type { TripEvent } from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Unreachable } from '../../../api/Unreachable';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { Txt } from '../../../components/Txt';
import { useQueuedEvents } from '../../sync/queuedEvents';
import type { useTripRecord } from '../../yard/useTripRecord';
import { ChangeRow } from './ChangeRow';
import { EventRow } from './EventRow';
import { QueuedRow } from './QueuedRow';
import { timelineEntries } from './timelineEntries';
import { VoidDialog } from './VoidDialog';

interface TimelineProps extends Omit<ReturnType<typeof useTripRecord>, 'trip'> {
  tripId: string;
}

/** Everything that has happened to a trip, oldest first. */
export const Timeline = ({ tripId, record, ...read }: TimelineProps) => {
  const entries = timelineEntries(record, useQueuedEvents(tripId));
  const [voiding, setVoiding] = useState<TripEvent | null>(null);

  const rows = entries.map((entry, index) => {
    const last = index === entries.length - 1;
    if ('op' in entry) return <QueuedRow key={entry.op.id} op={entry.op} last={last} />;
    if ('change' in entry) {
      return <ChangeRow key={entry.revision} change={entry.change} last={last} />;
    }
    const { event } = entry;
    return <EventRow key={event.id} event={event} last={last} onVoid={() => setVoiding(event)} />;
  });

  return (
    <Card>
      <Section title="Timeline">
        {!record && <Unread {...read} />}
        {rows.length > 0 && (
          <View role="list" aria-label="Timeline">
            {rows}
          </View>
        )}
      </Section>
      {record && voiding && (
        <VoidDialog record={record} event={voiding} onClose={() => setVoiding(null)} />
      )}
    </Card>
  );
};

const Unread = ({ error, refetch }: Pick<TimelineProps, 'error' | 'refetch'>) => {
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
