import type { AdminLogEntry } from '@outgate/domain';
import type { IconName } from '../../components/Icon';

export const SUBJECT_ICONS: Record<AdminLogEntry['subject'], IconName> = {
  center: 'location-outline',
  dock: 'business-outline',
  event_type: 'pricetags-outline',
  threshold: 'timer-outline',
  user: 'people-outline',
};
