import { SYSTEM_EVENT_KEYS, type EventType } from '@outgate/domain';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useYard } from '../../data/cache/useYard';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { EventTypeDialog } from '../../features/admin/EventTypeDialog';
import { EventTypeRows } from '../../features/admin/EventTypeRows';
import { QueryFallback } from '../../features/admin/QueryFallback';

/** The center's own event types, then the system's in the order that a trip meets them. */
export const AdminEventTypesScreen = () => {
  const { center } = useYard();
  const setup = useYardSetup();
  const [dialog, setDialog] = useState<{ type?: EventType } | null>(null);
  if (!setup.data) return <QueryFallback title="Event types" read={setup} />;

  const types = setup.data.event_types;
  const own = types.filter(({ is_system }) => !is_system);
  const system = SYSTEM_EVENT_KEYS.flatMap((key) => types.filter((type) => type.key === key));
  const edit = (type: EventType) => setDialog({ type });

  return (
    <Screen
      title="Event types"
      subtitle={center.name}
      footer={<Button label="Add event type" icon="add" onPress={() => setDialog({})} />}
    >
      <EventTypeRows
        title="This center’s"
        types={own.filter(({ active }) => active)}
        onChoose={edit}
      />
      <EventTypeRows
        title="Deactivated"
        types={own.filter(({ active }) => !active)}
        onChoose={edit}
      />
      <EventTypeRows title="System, always active" types={system} onChoose={edit} />
      {dialog && <EventTypeDialog type={dialog.type} onClose={() => setDialog(null)} />}
    </Screen>
  );
};
