import type { Center } from '@outgate/domain';
import { useMemo, type ReactNode } from 'react';
import { useLiveYard } from './useLiveYard';
import { YardContext, useYard } from './useYard';

interface InLiveCenterProps {
  center: Center;
  children: ReactNode;
}

const Following = () => {
  useLiveYard();
  return null;
};

/** Shows any of a person's centers, live, without changing the one that they work in. */
export const InLiveCenter = ({ center, children }: InLiveCenterProps) => {
  const yard = useYard();
  const scoped = useMemo(() => ({ ...yard, center }), [yard, center]);
  return (
    <YardContext value={scoped}>
      {center.id !== yard.center.id && <Following />}
      {children}
    </YardContext>
  );
};
