import { useMemo, type ReactNode } from 'react';
import { useLiveYard } from './useLiveYard';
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

const Following = () => {
  useLiveYard();
  return null;
};

/** Also keeps the center's reads current, as they always are for the one that the person works in. */
export const InLiveCenter = ({ centerId, children }: InCenterProps) => (
  <InCenter centerId={centerId}>
    {useYard().center.id !== centerId && <Following />}
    {children}
  </InCenter>
);
