import { loggedTypeName } from '@outgate/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useYardSetup } from '../../../data/cache/useYardSetup';

const ALL_TYPES = 'All event types';

interface TypeFilterProps {
  /** A type's key. */
  value?: string;
  onChange: (typeKey?: string) => void;
}

/** Chooses one of the center's event types, deactivated ones too, or all of them. */
export const TypeFilter = ({ value, onChange }: TypeFilterProps) => {
  const types = useYardSetup().data?.event_types ?? [];
  const [open, setOpen] = useState(false);
  const shown = value ? loggedTypeName(value, types) : ALL_TYPES;
  const choose = (typeKey?: string) => {
    setOpen(false);
    onChange(typeKey);
  };

  return (
    <>
      <Button
        variant={value ? 'solid' : 'outline'}
        size="small"
        icon="filter"
        label={shown}
        aria-label={`Type: ${shown}`}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <Sheet visible={open} title="Event type" onClose={() => setOpen(false)}>
        <SheetRow title={ALL_TYPES} chosen={!value} onPress={() => choose()} />
        {types.map(({ key }) => (
          <SheetRow
            key={key}
            title={loggedTypeName(key, types)}
            chosen={key === value}
            onPress={() => choose(key)}
          />
        ))}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
