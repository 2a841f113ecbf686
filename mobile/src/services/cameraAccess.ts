import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { watchForeground } from './connectivity';

/** Lets the scanner start for the next truck without waiting for the system to answer again. */
let grantedLastTime = false;

/** Whether the camera may be used. It checks again when the app returns, as from Settings. */
export const useCameraAccess = ({ askAtOnce }: { askAtOnce: boolean }) => {
  const [permission, request, refresh] = useCameraPermissions();
  // A permission request pauses the app on Android, even when access is already granted.
  const mustAsk = askAtOnce && permission?.granted === false;
  useEffect(() => void (mustAsk && request()), [mustAsk, request]);
  useEffect(() => watchForeground((inFront) => inFront && void refresh()), [refresh]);
  useEffect(() => {
    if (permission) grantedLastTime = permission.granted;
  }, [permission]);

  return {
    granted: permission?.granted ?? grantedLastTime,
    denied: permission?.status === PermissionStatus.DENIED,
    /** The permission prompt was dismissed, or has not been shown. */
    unanswered: permission?.status === PermissionStatus.UNDETERMINED,
    ask: async () => permission?.granted || (await request()).granted,
  };
};
