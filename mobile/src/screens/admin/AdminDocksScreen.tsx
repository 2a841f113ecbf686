import type { Dock } from '@outgate/domain';
import { useState } from 'react';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { AddDocksDialog } from '../../features/admin/AddDocksDialog';
import { DockDialog } from '../../features/admin/DockDialog';
import { DockTiles } from '../../features/admin/DockTiles';
import { QueryFallback } from '../../features/admin/QueryFallback';
import { SUBJECT_ICONS } from '../../features/admin/subjectIcons';

/** The center's docks, to add to and edit. */
export const AdminDocksScreen = () => {
  const { center } = useYard();
  const setup = useYardSetup();
  const [adding, setAdding] = useState(false);
  const [edited, setEdited] = useState<Dock | null>(null);
  if (!setup.data) return <QueryFallback title="Docks" read={setup} />;

  const { docks } = setup.data;
  return (
    <Screen
      title="Docks"
      subtitle={center.name}
      footer={<Button label="Add docks" icon="add" onPress={() => setAdding(true)} />}
    >
      {docks.length > 0 ? (
        <Txt variant="small" tone="second">
          Choose a dock to rename, deactivate or restore it.
        </Txt>
      ) : (
        <Blank
          icon={SUBJECT_ICONS.dock}
          title="No docks yet"
          message="Loading starts at a dock. You can add them all at once, as a run."
        />
      )}
      <DockTiles title="Active" docks={docks.filter(({ active }) => active)} onChoose={setEdited} />
      <DockTiles
        title="Deactivated"
        docks={docks.filter(({ active }) => !active)}
        onChoose={setEdited}
      />
      {adding && <AddDocksDialog onClose={() => setAdding(false)} />}
      {edited && <DockDialog dock={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
};
