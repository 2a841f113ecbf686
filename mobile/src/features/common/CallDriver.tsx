import type { Trip } from '@outgate/domain';
import { openURL } from 'expo-linking';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { toast } from '../../components/toasts';
import { telLink } from '../../utils/telLink';

interface CallDriverProps {
  trip: Trip;
  iconOnly?: boolean;
}

/** Calls the planned driver, if the trip has a number for them. */
export const CallDriver = ({ trip: { driver_name, driver_phone }, iconOnly }: CallDriverProps) => {
  const link = driver_phone && telLink(driver_phone);
  if (!link) return null;
  const button = {
    icon: 'call-outline',
    label: `Call ${driver_name}`,
    tone: 'accent',
    onPress: () =>
      openURL(link).catch(() => toast.note('The call was not made', `Dial ${driver_phone}.`)),
  } as const;
  return iconOnly ? (
    <IconButton {...button} />
  ) : (
    <Button variant="outline" size="small" {...button} />
  );
};
