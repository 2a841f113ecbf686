import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { watchForeground } from './connectivity';

/** Whether the camera may be used. It looks again when the app returns, as it does from Settings. */
export const useCameraAccess = ({ askAtOnce }: { askAtOnce: boolean }) => {
  const [permission, request, refresh] = useCameraPermissions();
  // Android pauses the app for the question, even when access has been granted already.
  const mustAsk = askAtOnce && permission?.granted === false;
  useEffect(() => void (mustAsk && request()), [mustAsk, request]);
  useEffect(() => watchForeground((inFront) => inFront && void refresh()), [refresh]);

  return {
    granted: !!permission?.granted,
    denied: permission?.status === PermissionStatus.DENIED,
    /** The question was closed without an answer, or has not been put. */
    unanswered: permission?.status === PermissionStatus.UNDETERMINED,
    ask: async () => permission?.granted || (await request()).granted,
  };
};
