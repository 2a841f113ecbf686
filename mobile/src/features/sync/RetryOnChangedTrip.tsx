import { STATUS_NAMES, eventFit, type TripStatus } from '@outgate/domain';
import { useQuery } from '@tanstack/react-query';
import { Dialog } from '../../components/Dialog';
import { Skeleton } from '../../components/Skeleton';
import { useYard } from '../../data/cache/useYard';
import { hasTrip, type TripOp } from '../../data/queue/pendingOp';
import { useRetry, type DecisionProps } from './useDecision';
import { WhatChanged } from './WhatChanged';

const outlookOf = ({ payload, type_label, trip }: TripOp, status: TripStatus) => {
  const fit = eventFit(status, payload.type_key);
  if (fit === 'fits') {
    return `If “${type_label}” still stands for ${trip.code}, send it again. It keeps its original time.`;
  }
  const advice =
    fit === 'ahead'
      ? 'Send it once the steps before it are recorded, or keep it as a note.'
      : 'You can keep it as a note instead.';
  return `${trip.code} is ${STATUS_NAMES[status]}, so “${type_label}” would be refused again. ${advice}`;
};

/** Shows what changed, then sends the same event at the version that was shown. */
export const RetryOnChangedTrip = ({ op, onClose }: DecisionProps) =>
  hasTrip(op) && <ChangesDialog op={op} onClose={onClose} />;

const ChangesDialog = ({ op, onClose }: DecisionProps & { op: TripOp }) => {
  const read = useQuery({
    ...useYard().tripCache.recordQuery(op.payload.trip_id),
    refetchOnMount: 'always',
  });
  const record = read.isFetchedAfterMount && read.isSuccess ? read.data : undefined;
  const decision = useRetry({ op, onClose }, outlookOf(op, (record ?? op).trip.status), () => ({
    trip: record?.trip,
  }));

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

  return (
    <Dialog title="What changed" confirmLabel="Send again" {...decision}>
      <WhatChanged record={record} since={op.trip} />
    </Dialog>
  );
};
