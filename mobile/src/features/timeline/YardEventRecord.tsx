import { yardEventName, type YardEvent } from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { useYard } from '../../data/cache/useYard';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { isStuck } from '../../data/queue/order';
import type { PendingOp } from '../../data/queue/pendingOp';
import { queuedFlag } from '../../data/queue/projection';
import { useHasSession } from '../../data/queue/useQueue';
import { ClearFlagButton } from '../common/ClearFlagButton';
import { FlagNotice } from '../common/FlagNotice';
import { ReasonDialog } from '../common/ReasonDialog';
import { StuckEventBanner } from '../common/StuckEventBanner';
import { ClearingRow } from './ClearingRow';
import { EventRow } from './EventRow';
import { QueuedRow } from './QueuedRow';
import { voidQuestion } from './VoidDialog';

const consequence = ({ type_key, inside, flags }: YardEvent) => {
  if (inside) return 'The unit will no longer count as inside. ';
  if (type_key === 'gate:exit') return 'A unit that it let out will count as inside again. ';
  return flags.length > 0 ? 'Its flag will end. ' : '';
};

interface StoredYardEventProps {
  event: YardEvent;
}

/** An event with no trip as the server holds it: its flag, its details, and Void. */
export const StoredYardEvent = ({ event }: StoredYardEventProps) => {
  const { api } = useYard();
  const name = yardEventName(event.type_key, useYardSetup().data?.event_types);
  const [voiding, setVoiding] = useState(false);
  const [clearing] = event.clearings;

  return (
    <>
      {event.flags.map((flag) => (
        <FlagNotice key={flag.event_id} flag={flag}>
          <ClearFlagButton
            flag={flag}
            send={(reason) => api.clearYardEventFlag(event.id, reason)}
          />
        </FlagNotice>
      ))}
      <Card>
        <View role="list" aria-label="Timeline">
          <EventRow
            event={event}
            name={name}
            hiddenSeal={null}
            last={!clearing}
            onVoid={() => setVoiding(true)}
          />
          {clearing && <ClearingRow clearing={clearing} last />}
        </View>
      </Card>
      {voiding && (
        <ReasonDialog
          {...voidQuestion(name)}
          message={`${consequence(event)}The event stays in the log, struck through.`}
          send={(reason) => api.voidYardEvent(event.id, reason)}
          onClose={() => setVoiding(false)}
        />
      )}
    </>
  );
};

interface QueuedYardEventProps {
  op: PendingOp;
}

/** The same while it is only on this device. */
export const QueuedYardEvent = ({ op }: QueuedYardEventProps) => {
  const flag = queuedFlag(op);
  return (
    <>
      {isStuck(op, useHasSession()) && <StuckEventBanner op={op} />}
      {flag && <FlagNotice flag={flag} />}
      <Card role="list" aria-label="Timeline">
        <QueuedRow op={op} last />
      </Card>
    </>
  );
};
