import { Banner } from '../../components/Banner';
import { authorOf, type PendingOp } from '../../data/queue/pendingOp';
import { useOpenSyncQueue } from '../../routes';
import { QUEUE_MARKS } from './TripMarks';

interface StuckEventBannerProps {
  op: PendingOp;
}

/** Leads to the Sync queue, from a trip with an event that will not go until someone acts. */
export const StuckEventBanner = ({ op }: StuckEventBannerProps) => {
  const review = useOpenSyncQueue();
  return (
    <Banner
      tone="bad"
      title={
        op.state === 'failed' ? QUEUE_MARKS.failed.label : `Left unsent by ${authorOf(op).name}`
      }
      message={`${op.type_label} is not on the record yet.`}
      action={{ label: 'Review', onPress: review }}
    />
  );
};
