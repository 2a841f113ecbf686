import { STATUS_NAMES, type TripStatus } from '@outgate/domain';
import type { IconName } from './Icon';
import { Pill } from './Pill';

export const STATUS_ICONS: Record<TripStatus, IconName> = {
  assigned: 'clipboard-outline',
  arrived: 'enter-outline',
  loading: 'layers-outline',
  loaded: 'cube-outline',
  billed: 'receipt-outline',
  departed: 'exit-outline',
  cancelled: 'close-circle-outline',
};

interface StatusPillProps {
  status: TripStatus;
  large?: boolean;
}

/** A trip's status, told by word, icon and colour together. */
export const StatusPill = ({ status, large }: StatusPillProps) => (
  <Pill label={STATUS_NAMES[status]} tone={status} icon={STATUS_ICONS[status]} large={large} />
);
