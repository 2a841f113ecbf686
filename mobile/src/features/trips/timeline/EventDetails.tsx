import { countText, dayText, moneyText, type TripEvent } from '@outgate/domain';
import { Txt } from '../../../components/Txt';
import { dockText } from '../Whereabouts';
import { STRUCK } from './TimelineRow';

type EventDetailsProps = Pick<TripEvent, 'dock_label' | 'pallet_count' | 'seal_no' | 'note'> &
  Partial<Pick<TripEvent, 'billing' | 'voided'>>;

/** What was entered with an event: its figures on one line, then its note. */
export const EventDetails = ({
  dock_label,
  pallet_count,
  seal_no,
  billing,
  note,
  voided,
}: EventDetailsProps) => {
  const figures = [
    dock_label && dockText(dock_label),
    pallet_count && `${countText(pallet_count)} ${pallet_count === 1 ? 'pallet' : 'pallets'}`,
    seal_no && `Seal ${seal_no}`,
    billing && moneyText(billing.amount_minor, billing.currency),
    billing && `${billing.document_no} of ${dayText(billing.document_date)}`,
  ].filter(Boolean);

  return (
    <>
      {figures.length > 0 && (
        <Txt variant="small" tone={voided ? 'second' : 'main'} selectable style={voided && STRUCK}>
          {figures.join(' · ')}
        </Txt>
      )}
      {note ? (
        <Txt variant="small" tone="second" selectable style={voided && STRUCK}>
          {note}
        </Txt>
      ) : null}
    </>
  );
};
