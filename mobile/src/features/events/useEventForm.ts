import { eventKind, mergeSeen, sealDiffers, type Trip, type YardSetup } from '@outgate/domain';
import { useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useFormGuard } from '../../components/form/useFormGuard';
import { useYard } from '../../data/cache/useYard';
import { projectedIn, useQueue } from '../../data/queue/useQueue';
import { useDraftPart, useDraftState } from '../../hooks/useDraft';
import { useYardNavigation } from '../../routes';
import { now } from '../../services/clock';
import { deletePhoto } from '../../services/photos';
import {
  BLANK_VALUES,
  demandsOf,
  errorsIn,
  fieldsOf,
  type EventStart,
  type EventValues,
} from './eventValues';
import { useEarliestTime } from './useEarliestTime';
import { useSaveEvent } from './useSaveEvent';

type Stage = 'editing' | 'checkingFlags' | 'checkingSeal' | 'saving' | 'notSaved';

/** Most saves are over by then, and should not wait for a busy button to be drawn. */
const BUSY_AFTER_MS = 100;

const afterNextPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** An event form's values and its way into the queue. */
export const useEventForm = (trip: Trip | null, start: EventStart, setup: YardSetup) => {
  const { docks, event_types } = setup;
  const { timezone } = useYard().center;
  const tripId = trip?.id ?? null;
  const queue = useQueue();
  const saveEvent = useSaveEvent(setup);
  const earliestTime = useEarliestTime();
  const navigation = useYardNavigation();
  const route = useRoute();
  // One id however many tries it takes, in case a write that reported failure did go through.
  const [eventId] = useDraftState('id', () => randomUUID());
  const [stage, setStage] = useState<Stage>('editing');
  // A second tap can land before the button has been redrawn as busy.
  const underWay = useRef(false);

  // Read on demand: subscribing would rerender the closing form when its own event is queued.
  const projected = () => trip && projectedIn(queue.view.getState().byTrip, trip);
  const activeDock = (wanted: string | null) =>
    docks.find(({ id, active }) => active && id === wanted)?.id ?? null;
  const activeType = (wanted: string) =>
    event_types.find(({ key, active }) => active && key === wanted)?.key ?? '';

  const defaultsFrom = (current: Trip | null) =>
    current && {
      dock_id: current.at_dock ? activeDock(current.dock_id) : null,
      // A return after being turned away is seen afresh, so the last sighting is there to confirm.
      seen: { ...BLANK_VALUES.seen, ...(current.turned_away && mergeSeen(current.seen)) },
    };

  const errorsOf = (values: EventValues) => {
    const latest = now();
    const earliest = earliestTime(projected(), values, latest);
    // What was deactivated while the form was open is no longer shown as chosen.
    const shown = { dock_id: activeDock(values.dock_id), type_key: activeType(values.type_key) };
    const type = demandsOf(values.type_key, event_types, tripId);
    const errors = errorsIn({ ...values, ...shown }, type, { earliest, latest, timezone });
    return Object.keys(errors).length > 0 ? errors : undefined;
  };

  const form = useForm<EventValues>({
    defaultValues: { ...BLANK_VALUES, ...start, ...defaultsFrom(projected()) },
    resolver: (values) => {
      const errors = errorsOf(values);
      return errors ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const guard = useFormGuard(form);
  // A save that is under way still needs its photos, and deletes them itself.
  useDraftPart('photos', () =>
    underWay.current ? [] : form.getValues('photos').map(({ uri }) => uri),
  );

  const store = async (values: EventValues) => {
    if (underWay.current) return;
    underWay.current = true;
    const turningBusy = setTimeout(() => setStage('saving'), BUSY_AFTER_MS);
    const { type_key, occurred_at: picked, photos } = values;
    // A picked time has no seconds, so it could fall just before an event of the same minute.
    const earliest = picked && earliestTime(projected(), values, now());
    const occurred_at = picked && earliest && picked < earliest ? earliest : picked;
    const fields = fieldsOf(values, demandsOf(type_key, event_types, tripId));
    try {
      await saveEvent(trip, { ...fields, id: eventId, type_key, occurred_at }, photos);
    } catch {
      underWay.current = false;
      return setStage('notSaved');
    } finally {
      clearTimeout(turningBusy);
    }
    // The queue has its own copies.
    for (const { uri } of photos) deletePhoto(uri);
    guard.release();
    // "Saved" shows first, since the change of screen takes a slow phone several frames.
    await afterNextPaint();
    // The person may have left during a slow save.
    if (navigation.getState().routes.some(({ key }) => key === route.key)) navigation.goBack();
  };

  // One question at most: the seal's dialog names the flags too.
  const askOrStore = (values: EventValues) => {
    const { expected_seal = null, flags = [] } = projected() ?? {};
    if (values.type_key === 'departure' && sealDiffers(expected_seal, values.seal_no)) {
      return setStage('checkingSeal');
    }
    const warns = eventKind(values.type_key).warnsOfFlags && flags.length > 0;
    return warns ? setStage('checkingFlags') : store(values);
  };

  return {
    control: form.control,
    eventId,
    stage,
    leaveDialog: guard.dialog,
    save: () => {
      // The keyboard could hide a message. A text field that is wrong brings it back.
      Keyboard.dismiss();
      // Submitting rerenders every field, which only a form with errors to show needs.
      const values = form.getValues();
      return errorsOf(values) ? form.handleSubmit(askOrStore)() : askOrStore(values);
    },
    saveAnyway: () => {
      setStage('editing');
      return store(form.getValues());
    },
    keepEditing: () => setStage('editing'),
  };
};
