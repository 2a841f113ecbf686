import { LIMITS } from '@outgate/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { SearchBox } from '../../../components/SearchBox';
import { useCrampedScreen } from '../../../hooks/useWideScreen';

const PAUSE_MS = 200;

interface TripSearchBoxProps {
  search: string | undefined;
  onSearch: (search: string | undefined) => void;
}

/** Searches once the typing pauses, so that neither the list nor the server follows every key. */
export const TripSearchBox = ({ search = '', onSearch }: TripSearchBoxProps) => {
  const [typing, setTyping] = useState<string | null>(null);

  const settle = useEffectEvent(() => {
    onSearch(typing || undefined);
    setTyping(null);
  });

  useEffect(() => {
    if (typing === null) return;
    const timer = setTimeout(() => settle(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  return (
    <SearchBox
      label="Search by trip code or plate, trailer, carrier, driver, destination, document or seal"
      placeholder={useCrampedScreen() ? 'Code, plate…' : 'Code, plate, seal…'}
      maxLength={LIMITS.nameLength}
      value={typing ?? search}
      onChangeText={setTyping}
    />
  );
};
