import type { Dock, DockState } from '@outgate/domain';
import { View } from 'react-native';
import { Blank } from '../../components/Blank';
import { themedStyles } from '../../theme/themedStyles';
import { DockTile } from './DockTile';

interface DockGridProps {
  states: DockState[];
  columns: number;
  onDispatch?: (dock: Dock) => void;
}

/** Docks in rows, all drawn at once, since a desk shows them all at once. */
export const DockGrid = ({ states, columns, onDispatch }: DockGridProps) => {
  const styles = useStyles();
  if (states.length === 0) return <Blank icon="business-outline" title="None right now" />;
  return (
    <View style={styles.grid}>
      {states.map((state) => (
        <DockTile key={state.dock.id} {...state} columns={columns} onDispatch={onDispatch} />
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginHorizontal: -space.xs },
}));
