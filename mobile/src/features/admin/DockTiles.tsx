import type { Dock } from '@outgate/domain';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useCrampedScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';

interface DockTilesProps {
  title: string;
  docks: Dock[];
  onChoose: (dock: Dock) => void;
}

/** Docks four abreast, since a yard has dozens and their labels are short. */
export const DockTiles = ({ title, docks, onChoose }: DockTilesProps) => {
  const styles = useStyles();
  const minWidth = useCrampedScreen() ? '50%' : '25%';
  if (docks.length === 0) return null;
  return (
    <Section title={`${title} · ${docks.length}`}>
      <View style={styles.grid}>
        {docks.map((dock) => (
          <View key={dock.id} style={[styles.cell, { minWidth }]}>
            <Card
              aria-label={`Edit ${dock.label}`}
              variant={dock.active ? 'plain' : 'quiet'}
              onPress={() => onChoose(dock)}
              style={styles.tile}
            >
              <Txt variant="strong" tone={dock.active ? 'main' : 'faint'} center numberOfLines={2}>
                {dock.label}
              </Txt>
            </Card>
          </View>
        ))}
      </View>
    </Section>
  );
};

const useStyles = themedStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { maxWidth: '100%', padding: space.xs },
  tile: { paddingHorizontal: space.md },
}));
