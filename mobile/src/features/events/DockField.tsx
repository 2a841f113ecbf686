import { DOCK_USE_NAMES, dockStates, plateOf, type Dock, type DockState } from '@outgate/domain';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/form/Field';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import { useInside } from '../../data/cache/useInside';
import { useCrampedScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import type { EventValues } from './eventValues';

interface DockFieldProps {
  control: Control<EventValues>;
  docks: Dock[];
  tripId: string;
}

const WHY_BUSY = {
  reserved: 'has been sent there',
  loading: 'is loading there',
  loaded: 'is loaded and has not left',
  occupied: 'is still there, though its trip is cancelled',
};

/** The docks with the other trips that occupy them, free ones first, and the one that is chosen. */
const useDockChoice = ({ control, docks, tripId }: DockFieldProps) => {
  const { field, fieldState } = useController({ control, name: 'dock_id' });
  const others = useInside().trips.filter(({ id }) => id !== tripId);
  const states = dockStates(docks, others).filter(({ dock }) => dock.active);
  // The order is fixed as the form opens, or a colleague's save would move docks under the thumb.
  const [busyAtFirst] = useState(() =>
    states.flatMap(({ dock, use }) => (use === 'free' ? [] : dock.id)),
  );
  const wasBusy = ({ dock }: DockState) => Number(busyAtFirst.includes(dock.id));
  states.sort((a, b) => wasBusy(a) - wasBusy(b));
  const chosen = states.find(({ dock }) => dock.id === field.value);
  return {
    states,
    chosen,
    choose: field.onChange,
    attach: field.ref,
    error: fieldState.error?.message,
  };
};

/** Every dock at one tap. A busy one is never refused, since a phone with no signal cannot know. */
export const DockField = (props: DockFieldProps) => {
  const styles = useStyles();
  const minWidth = useCrampedScreen() ? '50%' : '25%';
  const { states, chosen, choose, attach, error } = useDockChoice(props);
  return (
    <Field ref={attach} label="Dock" required error={error}>
      {states.length === 0 && (
        <Banner message="This center has no docks yet. A supervisor adds them in Admin." />
      )}
      <View role="radiogroup" aria-label="Dock" style={styles.grid}>
        {states.map((state) => {
          const { dock, use } = state;
          const ink = state === chosen ? 'onAccent' : undefined;
          return (
            <View key={dock.id} style={[styles.cell, { minWidth }]}>
              <Tappable
                role="radio"
                aria-label={`${dock.label}, ${DOCK_USE_NAMES[use]}`}
                aria-checked={state === chosen}
                onPress={() => choose(dock.id)}
                style={[
                  styles.tile,
                  use !== 'free' && styles.busy,
                  state === chosen && styles.chosen,
                ]}
              >
                <Txt variant="heading" tone={ink} center numberOfLines={2}>
                  {dock.label}
                </Txt>
                <Txt variant="caption" tone={ink ?? (use === 'free' ? 'good' : 'second')} center>
                  {DOCK_USE_NAMES[use]}
                </Txt>
              </Tappable>
            </View>
          );
        })}
      </View>
    </Field>
  );
};

/** Warns of a busy dock. It belongs by Save, where a long grid cannot push it out of sight. */
export const BusyDockWarning = (props: DockFieldProps) => {
  const { chosen } = useDockChoice(props);
  const holder = chosen?.trips[0];
  if (!holder || chosen.use === 'free') return null;
  return (
    <Banner
      icon="warning"
      title="This dock is busy"
      message={`${plateOf(holder)} ${WHY_BUSY[chosen.use]}. You can still use it.`}
    />
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { maxWidth: '100%', padding: space.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: size.row,
    padding: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  busy: { borderColor: colors.hairline, backgroundColor: colors.panel },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
