import { statusSetBy } from '@outgate/domain';
import type { IconName } from '../../components/Icon';
import { STATUS_ICONS } from '../../components/StatusPill';
import type { Tone } from '../../theme/theme';

interface EventLook {
  icon: IconName;
  tone: Tone;
}

const LOOKS = new Map<string, EventLook>([
  ['dock_assigned', { icon: 'business-outline', tone: 'accent' }],
  ['seal_replaced', { icon: 'lock-closed-outline', tone: 'accent' }],
  ['gate:exit', { icon: 'arrow-undo-outline', tone: 'accent' }],
  ['gate:entry', { icon: 'arrow-redo-outline', tone: 'accent' }],
  ['dock:left', { icon: 'return-down-back-outline', tone: 'accent' }],
  ['yard:present', { icon: 'location-outline', tone: 'accent' }],
  ['inspection', { icon: 'search-outline', tone: 'accent' }],
  ['incident', { icon: 'warning-outline', tone: 'bad' }],
]);

/** A status event takes the icon and colour of the status that it sets. */
export const eventLook = (typeKey: string): EventLook => {
  const status = statusSetBy(typeKey);
  if (status) return { icon: STATUS_ICONS[status], tone: status };
  return LOOKS.get(typeKey) ?? { icon: 'chatbox-ellipses-outline', tone: 'accent' };
};
