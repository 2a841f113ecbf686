import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { watchForeground } from '../../services/connectivity';

const WakeLock = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

/** Keeps the display on. A browser drops the lock when its tab is hidden, so it is taken afresh. */
export const StayAwake = () => {
  const onScreen = useIsFocused();
  const [inFront, setInFront] = useState(true);
  useEffect(() => watchForeground(setInFront), []);
  return onScreen && inFront && <WakeLock />;
};
