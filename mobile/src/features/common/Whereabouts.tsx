import { dockText, isOpen, momentText, overdueMinutes, waitText, type Trip } from '@outgate/domain';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Pill';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { IconLine } from './IconLine';

interface WhereaboutsProps {
  /** With its queued events counted. */
  trip: Trip;
}

/** Where a unit is or, before it arrives, when it is due. */
export const Whereabouts = ({ trip }: WhereaboutsProps) =>
  trip.status === 'assigned' ? <DueTime trip={trip} /> : <Place trip={trip} />;

/** What to say of an open trip's unit that has arrived and gone out again. */
export const absenceText = ({ status, inside, turned_away }: Trip) => {
  if (inside || !isOpen(status) || status === 'assigned') return null;
  return turned_away ? 'Turned away' : 'Outside the yard';
};

const Place = ({ trip }: WhereaboutsProps) => {
  const { status, inside, at_dock, dock_label } = trip;
  const absence = status === 'cancelled' && !inside ? 'Has left' : absenceText(trip);
  if (absence) return <IconLine icon="arrow-undo-outline" variant="smallBold" text={absence} />;
  if (dock_label && (at_dock || !inside)) {
    const variant = at_dock ? 'smallBold' : 'small';
    return <IconLine icon="business-outline" variant={variant} text={dockText(dock_label)} />;
  }
  const waits = isOpen(status) && !dock_label;
  return <IconLine icon="business-outline" text={waits ? 'No dock yet' : 'In the yard'} />;
};

const DueTime = ({ trip }: WhereaboutsProps) => {
  const { timezone } = useYard().center;
  const overdueBy = useNow((now) => overdueMinutes(trip, now));
  const due = useNow((now) => !overdueBy && momentText(trip.planned_load_at, timezone, now));
  return due ? (
    <IconLine icon="calendar-outline" variant="smallBold" text={`Due ${due}`} />
  ) : (
    <Pill alarm icon="alert-circle" label={`Overdue ${waitText(overdueBy)}`} style={styles.mark} />
  );
};

const styles = StyleSheet.create({ mark: { alignSelf: 'flex-start' } });
