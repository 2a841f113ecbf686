import type { TripStatus } from '@outgate/domain';
import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { CompactText, Txt } from '../../components/Txt';
import { useCrampedScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import { groupText, type BoardGroup } from './boardGroups';

interface StatusCountsProps {
  groups: BoardGroup[];
  only: TripStatus | undefined;
  onChange: (only: TripStatus | undefined) => void;
}

/** The whole yard in one row of counts. Tapping one shows that status alone; again, all of them. */
export const StatusCounts = ({ groups, only, onChange }: StatusCountsProps) => {
  const styles = useStyles();
  const cramped = useCrampedScreen();
  return (
    <View style={styles.panel}>
      {groups.map((group) => {
        const { status, title, tone, items, lateCount = 0 } = group;
        const chosen = status === only;
        const ink = items.length > 0 ? tone : 'faint';
        return (
          <Tappable
            key={status}
            role="checkbox"
            aria-checked={chosen}
            aria-label={`Only ${groupText(group)}`}
            onPress={() => onChange(chosen ? undefined : status)}
            style={[styles.count, cramped && styles.third, chosen && styles.chosen]}
          >
            <CompactText>
              <View>
                <Txt variant="title" tone={chosen ? 'onAccent' : ink} tabular>
                  {items.length}
                </Txt>
                {lateCount > 0 && !chosen && <View style={styles.lateDot} />}
              </View>
              <Txt variant="tiny" tone={chosen ? 'onAccent' : 'second'} style={styles.name}>
                {title}
              </Txt>
            </CompactText>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  count: {
    flexGrow: 1,
    minWidth: size.touch,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  third: { minWidth: '33%' },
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
