import { STATUS_NAMES, statusesAccepting } from '@outgate/domain';
import { useQuery } from '@tanstack/react-query';
import { Dialog } from '../../../components/Dialog';
import { Skeleton } from '../../../components/Skeleton';
import { useYard } from '../../yard/useYard';
import { useQueue } from '../queueContext';
import { useDecision, type DecisionProps } from './useDecision';
import { WhatChanged } from './WhatChanged';

/** Shows what changed, then sends the same event at the version that was shown. */
export const RetryOnChangedTrip = ({ op, onClose }: DecisionProps) => {
  const queue = useQueue();
  const read = useQuery({
    ...useYard().tripCache.recordQuery(op.payload.trip_id),
    refetchOnMount: 'always',
  });
  const record = read.isFetchedAfterMount && read.isSuccess ? read.data : undefined;
  const decision = useDecision(() => queue.retry(op.id, { trip: record?.trip }), onClose);

  if (!record) {
    return (
      <Dialog
        title="What changed"
        confirmLabel="Look again"
        busy={read.isFetching}
        error={read.error?.message}
        onConfirm={read.refetch}
        onClose={onClose}
      >
        {!read.error && <Skeleton rows={1} height={60} />}
      </Dialog>
    );
  }

  const { status } = record.trip;
  const message = statusesAccepting(op.payload.type_key).includes(status)
    ? `If “${op.type_label}” still stands for ${op.trip.code}, send it again. It keeps its original time.`
    : `${op.trip.code} is ${STATUS_NAMES[status]}, so “${op.type_label}” would be refused again. You can keep it as a note instead.`;
  return (
    <Dialog title="What changed" message={message} confirmLabel="Send again" {...decision}>
      <WhatChanged record={record} since={op.trip} />
    </Dialog>
  );
};
