import type { TripEvent } from './model.ts';
import { moneyText } from './money.ts';
import { countOf } from './text.ts';
import { dayText } from './timeText.ts';

export const dockText = (label: string) => (/^dock\b/i.test(label) ? label : `Dock ${label}`);

export type EventSummaryFields = Pick<TripEvent, 'dock_label' | 'pallet_count' | 'seal_no'> &
  Partial<Pick<TripEvent, 'billing'>>;

/** What was entered with an event, on one line: `22 pallets · Seal S-100`. */
export const eventSummaryText = ({
  dock_label,
  pallet_count,
  seal_no,
  billing,
}: EventSummaryFields) =>
  [
    dock_label && dockText(dock_label),
    pallet_count && countOf(pallet_count, 'pallet'),
    seal_no && `Seal ${seal_no}`,
    billing && moneyText(billing.amount_minor, billing.currency),
    billing && `${billing.document_no} of ${dayText(billing.document_date)}`,
  ]
    .filter(Boolean)
    .join(' · ');
