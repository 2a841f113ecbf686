import { useMemo, type ReactNode } from 'react';
import { useTripRecord } from './useTripRecord';
import { YardContext, useYard } from './useYard';

interface InTripsCenterProps {
  tripId: string;
  children: ReactNode;
}

/** A report or a link can open a trip of another center, whose time zone and setup then apply. */
export const InTripsCenter = ({ tripId, children }: InTripsCenterProps) => {
  const yard = useYard();
  const centerId = useTripRecord(tripId).trip?.center_id;
  const scoped = useMemo(
    () => ({ ...yard, center: yard.centers.find(({ id }) => id === centerId) ?? yard.center }),
    [yard, centerId],
  );
  return <YardContext value={scoped}>{children}</YardContext>;
};
