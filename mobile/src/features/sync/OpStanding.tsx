import { Banner } from '../../components/Banner';
import { Txt } from '../../components/Txt';
import { heldBy } from '../../data/queue/order';
import type { PendingOp } from '../../data/queue/pendingOp';
import { useHasSession, useQueuedEvents } from '../../data/queue/useQueue';
import { useConnectivity } from '../../store/connectivity';

const ADVICE: Partial<Record<string, string>> = {
  photo: 'Retry sends the event without that photo.',
  trip: 'The server may have been restored from a backup. Keep this event with no trip, and tell Traffic.',
  owner: 'Another agent of the center can take it over on this device.',
};

interface OpStandingProps {
  op: PendingOp;
}

/** Why an event failed, as the server put it, or what it is waiting for. */
export const OpStanding = ({ op }: OpStandingProps) => {
  const hasSession = useHasSession();
  const reachable = useConnectivity((signal) => signal.reachable);
  const ahead = heldBy(op, useQueuedEvents(op.payload.trip_id), hasSession);
  const { last_error, attempts, owner } = op;

  if (op.state === 'failed' && last_error) {
    const advice = op.remedy && ADVICE[op.remedy];
    return advice ? (
      <Banner tone="bad" title={last_error} message={advice} />
    ) : (
      <Banner tone="bad" message={last_error} />
    );
  }

  const waiting = () => {
    if (!hasSession(owner.id)) return `Waiting for ${owner.name} to sign in on this device.`;
    if (ahead) return `Waiting until “${ahead.type_label}” for this trip is dealt with.`;
    if (!reachable) return 'Waiting for a signal.';
    if (!last_error) return 'Sending…';
    return `${last_error}. Tried ${attempts === 1 ? 'once' : `${attempts} times`}, and will keep trying.`;
  };
  return (
    <Txt variant="small" tone="note">
      {waiting()}
    </Txt>
  );
};
