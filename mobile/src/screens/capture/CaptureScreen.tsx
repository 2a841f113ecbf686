import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useQueue } from '../../data/queue/useQueue';
import { CodeInput } from '../../features/capture/CodeInput';
import { FoundTrip, LikelyMove } from '../../features/capture/FoundTrip';
import {
  AlsoVisitorBanner,
  FoundVisitor,
  VisitorExitButton,
} from '../../features/capture/FoundVisitor';
import { GateShortcuts } from '../../features/capture/GateShortcuts';
import { LookupResults } from '../../features/capture/LookupResults';
import { useLookup } from '../../features/capture/useLookup';
import { Viewfinder } from '../../features/capture/Viewfinder';

/** The gate's quick path: find the trip, pick the event, and be ready for the next truck. */
export const CaptureScreen = () => {
  const lookup = useLookup();
  // Kept here, so that at night it stays on from one truck to the next.
  const [torch, setTorch] = useState(false);
  const { trip, visitor, choices, typing, reset } = lookup;
  // Cleared on leaving, so that the way back from Save leads straight to the scanner. Deferred,
  // so that the next screen is painted first.
  useFocusEffect(useCallback(() => () => startTransition(reset), [reset]));
  // And after a save that needs no form.
  const { lastSaved } = useQueue();
  useFocusEffect(useCallback(() => lastSaved.subscribe(reset), [lastSaved, reset]));
  const scanning = !typing && !visitor && choices.length + lookup.similarVisitors.length === 0;
  const onlyVisitor = choices.length === 0 && visitor;
  // Deferred, so that rendering suggestions never delays a scanner's keys.
  const suggest = (text: string) => startTransition(() => lookup.type(text));

  return (
    <Screen
      title="Capture"
      keepsFocus={!typing}
      footer={
        !scanning && (
          <>
            {trip && <LikelyMove trip={trip} />}
            {onlyVisitor && <VisitorExitButton unit={onlyVisitor} />}
            <Button
              label="Scan another"
              icon="scan-outline"
              variant="outline"
              size="small"
              onPress={reset}
            />
          </>
        )
      }
    >
      <CodeInput round={lookup.round} onType={suggest} onEnter={lookup.enter} />
      {lookup.exact && lookup.unasked && (
        <Banner
          icon="cloud-offline"
          title="A newer trip may exist"
          message="With no signal, this device cannot see this unit’s new or cancelled trips."
        />
      )}
      {visitor &&
        (onlyVisitor ? <FoundVisitor unit={visitor} /> : <AlsoVisitorBanner unit={visitor} />)}
      {trip ? <FoundTrip trip={trip} /> : !onlyVisitor && <LookupResults lookup={lookup} />}
      {scanning && <Viewfinder onScan={lookup.scan} torch={torch} onTorch={setTorch} />}
      {scanning && <GateShortcuts onLookUp={lookup.show} />}
    </Screen>
  );
};
