import type { Day } from '@outgate/domain';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { DayPassesDialog } from './DayPassesDialog';

interface DayPassesButtonProps {
  /** The day to offer, where it is not today. */
  day?: Day;
}

/** A header button that prints the gate passes of a whole day. */
export const DayPassesButton = ({ day }: DayPassesButtonProps) => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="print-outline" label="Print gate passes" onPress={() => setAsking(true)} />
      {asking && <DayPassesDialog offeredDay={day} onClose={() => setAsking(false)} />}
    </>
  );
};
