import { dockText, minutesBetween, minutesText, momentText, type Trip } from '@outgate/domain';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { IconLine } from './IconLine';

interface WhereaboutsProps {
  trip: Trip;
}

/** Where a unit is: at which dock or, before it arrives, when it is due. */
export const Whereabouts = ({ trip }: WhereaboutsProps) => {
  if (trip.status === 'assigned') return <DueTime trip={trip} />;
  if (!trip.dock_label) return <IconLine icon="business-outline" text="No dock yet" />;
  return <IconLine icon="business-outline" variant="smallBold" text={dockText(trip.dock_label)} />;
};

const DueTime = ({ trip: { planned_load_at } }: WhereaboutsProps) => {
  const { timezone } = useYard().center;
  const overdueBy = useNow((now) => Math.max(0, minutesBetween(planned_load_at, now)));
  const due = useNow((now) => !overdueBy && momentText(planned_load_at, timezone, now));
  return due ? (
    <IconLine icon="calendar-outline" text={`Due ${due}`} />
  ) : (
    <IconLine
      icon="alert-circle"
      variant="smallStrong"
      tone="main"
      lines={2}
      text={`Overdue ${minutesText(overdueBy)}`}
    />
  );
};
