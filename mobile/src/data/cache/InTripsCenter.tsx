import { useMemo, type ReactNode } from 'react';
import { useTripRecord } from './useTripRecord';
import { YardContext, useYard } from './useYard';

interface InCenterProps {
  centerId: string | undefined;
  children: ReactNode;
}

/** A report or a link can open a record of another center, whose time zone and setup then apply. */
export const InCenter = ({ centerId, children }: InCenterProps) => {
  const yard = useYard();
  const scoped = useMemo(
    () => ({ ...yard, center: yard.centers.find(({ id }) => id === centerId) ?? yard.center }),
    [yard, centerId],
  );
  return <YardContext value={scoped}>{children}</YardContext>;
};

interface InTripsCenterProps {
  tripId: string;
  children: ReactNode;
}

export const InTripsCenter = ({ tripId, children }: InTripsCenterProps) => (
  <InCenter centerId={useTripRecord(tripId).trip?.center_id}>{children}</InCenter>
);
