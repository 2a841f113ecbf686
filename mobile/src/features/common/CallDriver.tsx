import type { Trip } from '@outgate/domain';
import { openURL } from 'expo-linking';
import { IconButton } from '../../components/IconButton';
import { toast } from '../../components/toasts';
import { telLink } from '../../utils/telLink';

interface CallDriverProps {
  trip: Trip;
}

/** Calls the planned driver, if the trip has a number for them. */
export const CallDriver = ({ trip: { driver_name, driver_phone } }: CallDriverProps) => {
  const link = driver_phone && telLink(driver_phone);
  if (!link) return null;
  const call = () =>
    openURL(link).catch(() => toast.note('The call was not made', `Dial ${driver_phone}.`));
  return (
    <IconButton icon="call-outline" label={`Call ${driver_name}`} tone="accent" onPress={call} />
  );
};
