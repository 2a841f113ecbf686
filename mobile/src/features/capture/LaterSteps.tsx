import {
  STATUS_NAMES,
  STEPS,
  eventAction,
  isServerWritten,
  momentText,
  stepsSkipped,
  unitMoves,
  type Step,
  type SystemEventKey,
  type Trip,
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
import { eventLook } from '../common/eventLook';

interface LaterStepsProps {
  /** With its queued events counted. */
  trip: Trip;
  onChoose: (key: SystemEventKey) => void;
}

/**
 * Offline, the phone may have missed a step or a gate crossing, so what would follow is offered too.
 * Only a step can fail, and so has a warning.
 */
export const LaterSteps = ({ trip, onChoose }: LaterStepsProps) => {
  const { timezone } = useYard().center;
  const reachable = useConnectivity((signal) => signal.reachable);
  const { isError, dataUpdatedAt } = useBoard();
  const [wanted, setWanted] = useState<Step>();
  const later = STEPS.filter(
    ({ key }) => stepsSkipped(trip.status, key) > 0 && !isServerWritten(key),
  );
  const [crossing] = unitMoves({ ...trip, inside: !trip.inside });
  if ((reachable && !isError) || (later.length === 0 && !crossing)) return null;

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
        {crossing && (
          <ListRow
            icon={eventLook(crossing).icon}
            tone="neutral"
            title={eventAction(crossing)}
            onPress={() => onChoose(crossing)}
          />
        )}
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
