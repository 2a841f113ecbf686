import type { IconName } from '../../components/Icon';
import type { LogSubject } from './logLines';

export const SUBJECT_ICONS: Record<LogSubject, IconName> = {
  center: 'location-outline',
  dock: 'business-outline',
  event_type: 'pricetags-outline',
  key: 'key-outline',
  threshold: 'timer-outline',
  user: 'people-outline',
};
