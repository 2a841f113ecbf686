import { STATUS_NAMES, type YardStatus } from '@outgate/domain';
import { ScrollView, View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { groupText, type BoardGroup } from './boardGroups';

interface StatusCountsProps {
  groups: BoardGroup[];
  only: YardStatus | undefined;
  onChange: (only: YardStatus | undefined) => void;
}

/** The whole yard in one row of counts. Tapping one shows that status alone; again, all of them. */
export const StatusCounts = ({ groups, only, onChange }: StatusCountsProps) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.panel}
      contentContainerStyle={styles.counts}
    >
      {groups.map((group) => {
        const { status, trips, lateCount } = group;
        const chosen = status === only;
        const ink = trips.length > 0 ? status : 'faint';
        return (
          <Tappable
            key={status}
            role="checkbox"
            aria-checked={chosen}
            aria-label={`Only ${groupText(group)}`}
            onPress={() => onChange(chosen ? undefined : status)}
            style={[styles.count, chosen && styles.chosen]}
          >
            <View>
              <Txt variant="title" tone={chosen ? 'onAccent' : ink} tabular>
                {trips.length}
              </Txt>
              {lateCount > 0 && !chosen && <View style={styles.lateDot} />}
            </View>
            <Txt variant="tiny" tone={chosen ? 'onAccent' : 'second'} style={styles.name}>
              {STATUS_NAMES[status]}
            </Txt>
          </Tappable>
        );
      })}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  panel: { flexGrow: 0, flexShrink: 0, borderRadius: radius.lg, backgroundColor: colors.panel },
  counts: { flexGrow: 1 },
  count: {
    flexGrow: 1,
    minWidth: size.touch,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  chosen: { backgroundColor: colors.accent },
  name: { letterSpacing: -0.3 },
  lateDot: {
    position: 'absolute',
    top: 2,
    right: -space.sm,
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.lateEdge,
  },
}));
