import {
  STATUS_NAMES,
  STEPS,
  eventAction,
  isServerWritten,
  momentText,
  stepsSkipped,
  type Step,
  type TripStatus,
} from '@outgate/domain';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { STATUS_ICONS } from '../../components/StatusPill';
import { useBoard } from '../../data/cache/useBoard';
import { useYard } from '../../data/cache/useYard';
import { correctedTime, now } from '../../services/clock';
import { useConnectivity } from '../../store/connectivity';

interface LaterStepsProps {
  status: TripStatus;
  onChoose: (key: Step['key']) => void;
}

/** Offline, the phone may have missed a step, so later steps are offered after a warning. */
export const LaterSteps = ({ status, onChoose }: LaterStepsProps) => {
  const { timezone } = useYard().center;
  const reachable = useConnectivity((signal) => signal.reachable);
  const { isError, dataUpdatedAt } = useBoard();
  const [wanted, setWanted] = useState<Step>();
  const later = STEPS.filter(({ key }) => stepsSkipped(status, key) > 0 && !isServerWritten(key));
  if ((reachable && !isError) || later.length === 0) return null;

  const lastUpdate = momentText(correctedTime(dataUpdatedAt), timezone, now());
  const goOn = ({ key }: Step) => {
    setWanted(undefined);
    onChoose(key);
  };

  return (
    <Section title="If it has moved on since">
      <ListGroup>
        {later.map((step) => (
          <ListRow
            key={step.key}
            icon={STATUS_ICONS[step.to]}
            tone="neutral"
            title={eventAction(step.key)}
            onPress={() => setWanted(step)}
          />
        ))}
      </ListGroup>
      {wanted && (
        <Dialog
          title={`Not ${STATUS_NAMES[wanted.from].toLowerCase()} at the last update, ${lastUpdate}`}
          message="Go on only if you know that the trip has moved on since. If it has not, this event will fail and wait for you in the Sync queue."
          confirmLabel="Go on"
          onConfirm={() => goOn(wanted)}
          onClose={() => setWanted(undefined)}
        />
      )}
    </Section>
  );
};
