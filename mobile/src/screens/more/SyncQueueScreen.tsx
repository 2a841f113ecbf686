import { Blank } from '../../components/Blank';
import { CardList } from '../../components/CardList';
import { Screen } from '../../components/Screen';
import { useAllQueued } from '../../data/queue/useQueue';
import { OpCard } from '../../features/sync/OpCard';

/** What this device has yet to send: failures first, since only those need a person. */
export const SyncQueueScreen = () => {
  const ops = useAllQueued();
  const failed = ops.filter(({ state }) => state === 'failed');
  const pending = ops.filter(({ state }) => state === 'pending');
  const tally = [
    failed.length && `${failed.length} failed`,
    pending.length && `${pending.length} pending`,
  ];

  return (
    <Screen title="Sync queue" subtitle={tally.filter(Boolean).join(' · ')} scroll={false}>
      <CardList
        data={[...failed, ...pending]}
        renderItem={({ item }) => <OpCard op={item} />}
        ListEmptyComponent={
          <Blank
            icon="cloud-done-outline"
            tone="good"
            title="Everything is sent"
            message="Events saved with no signal wait here, and go out by themselves when it returns."
          />
        }
      />
    </Screen>
  );
};
