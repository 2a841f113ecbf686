import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CompactText, Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { groupText, type BoardGroup } from './boardGroups';

interface GroupHeadingProps {
  group: BoardGroup;
}

/** A group's name over its cards, with how many there are, and how many are overdue or late. */
export const GroupHeading = ({ group }: GroupHeadingProps) => {
  const styles = useStyles();
  const { title, icon, tone, items, overdueCount = 0, lateCount = 0 } = group;
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={groupText(group)}
      style={styles.heading}
    >
      <Icon name={icon} tone={tone} size={18} />
      <CompactText>
        <Txt variant="strong">{title}</Txt>
        <Txt variant="strong" tone="faint" tabular style={styles.count}>
          {items.length}
        </Txt>
        {overdueCount > 0 && (
          <Txt variant="smallStrong" tone="bad" tabular>
            {overdueCount} overdue
          </Txt>
        )}
        {lateCount > 0 && (
          <Txt variant="smallBold" tone="late" tabular>
            {lateCount} late
          </Txt>
        )}
      </CompactText>
    </View>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    backgroundColor: colors.canvas,
  },
  count: { flexGrow: 1 },
}));
