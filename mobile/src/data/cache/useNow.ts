import type { Instant } from '@outgate/domain';
import { useEffect } from 'react';
import { create } from 'zustand';
import { now } from '../../services/clock';
import { watchForeground } from '../../services/connectivity';

const TICK_MS = 5000;

/**
 * The corrected time, ticking. Given a selector it redraws only when what that picks changes:
 * `useNow((time) => minutesInStatus(trip, time))`. To stamp something, call `now()` instead.
 */
export const useNow = create<Instant>(now);

const tick = () => useNow.setState(now(), true);

export const useTicking = () =>
  useEffect(() => {
    tick();
    const timer = setInterval(tick, TICK_MS);
    const stopWatching = watchForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
