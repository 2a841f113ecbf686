import type { UnitInside } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useYardNavigation } from '../../routes';
import { eventLook } from '../common/eventLook';
import { useMomentText } from '../common/useMomentText';
import { StillHereBanner } from '../events/StillHereBanner';
import { PlateHeading } from '../events/UnitCard';

interface UnitProps {
  unit: UnitInside;
}

/** A unit that is inside with no trip. */
export const VisitorCard = ({ unit, onPress }: UnitProps & { onPress?: () => unknown }) => (
  <Card variant={onPress ? 'plain' : 'quiet'} onPress={onPress}>
    <PlateHeading plate={unit.unit_plate}>
      <Pill label="Visitor" tone="note" icon="person-outline" />
    </PlateHeading>
    <Facts
      facts={[
        { label: 'Driver', value: unit.driver_name },
        { label: 'Inside since', value: useMomentText()(unit.since) },
      ]}
    />
  </Card>
);

/** The visitor that a lookup found. */
export const FoundVisitor = ({ unit }: UnitProps) => {
  const navigation = useYardNavigation();
  const note = unit.entry?.note;
  return (
    <>
      <VisitorCard unit={unit} />
      <StillHereBanner unitId={unit.id} />
      {note ? <Banner icon="chatbox-ellipses" title="Noted at entry" message={note} /> : null}
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title="Visitor detail"
          onPress={() => navigation.navigate('YardEvent', { eventId: unit.id })}
        />
      </ListGroup>
    </>
  );
};

/** Says above a trip that its unit has already been let in as a visitor. */
export const AlsoVisitorBanner = ({ unit }: UnitProps) => {
  const navigation = useYardNavigation();
  return (
    <Banner
      message={`Inside as a visitor since ${useMomentText()(unit.since)}.`}
      action={{
        label: 'View',
        onPress: () => navigation.navigate('YardEvent', { eventId: unit.id }),
      }}
    />
  );
};

export const VisitorExitButton = ({ unit, secondary }: UnitProps & { secondary?: boolean }) => {
  const navigation = useYardNavigation();
  const seen = { plate: unit.unit_plate, driver: unit.driver_name ?? undefined };
  return (
    <Button
      label="Log its exit"
      icon={eventLook('gate:exit').icon}
      {...(secondary && { variant: 'outline', size: 'small' })}
      onPress={() => navigation.navigate('YardEventForm', { visitor: 'exit', ...seen })}
    />
  );
};
