import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { CodeInput } from '../../features/capture/CodeInput';
import { FoundTrip } from '../../features/capture/FoundTrip';
import { LookupResults } from '../../features/capture/LookupResults';
import { useLookup } from '../../features/capture/useLookup';
import { Viewfinder } from '../../features/capture/Viewfinder';

/** The gate's quick path: find the trip, pick the event, and be ready for the next truck. */
export const CaptureScreen = () => {
  const lookup = useLookup();
  const inFront = useIsFocused();
  // Kept here, so that at night it stays on from one truck to the next.
  const [torch, setTorch] = useState(false);
  const { trip, choices, typing, reset } = lookup;
  // Cleared on leaving, so that the way back from Save leads straight to the scanner.
  useFocusEffect(useCallback(() => reset, [reset]));
  const scanning = !typing && choices.length === 0;

  return (
    <Screen
      title="Capture"
      footer={
        !scanning && (
          <Button
            label="Scan another"
            icon="scan-outline"
            variant="outline"
            size="medium"
            onPress={reset}
          />
        )
      }
    >
      <CodeInput round={lookup.round} onType={lookup.type} onEnter={lookup.enter} />
      {trip ? <FoundTrip trip={trip} /> : <LookupResults lookup={lookup} />}
      {scanning && inFront && <Viewfinder onScan={lookup.scan} torch={torch} onTorch={setTorch} />}
    </Screen>
  );
};
