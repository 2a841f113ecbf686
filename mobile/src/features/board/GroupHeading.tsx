import { STATUS_NAMES } from '@outgate/domain';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { STATUS_ICONS } from '../../components/StatusPill';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { groupText, type BoardGroup } from './boardGroups';

interface GroupHeadingProps {
  group: BoardGroup;
}

/** A status over its cards, with how many there are and how many are late. */
export const GroupHeading = ({ group }: GroupHeadingProps) => {
  const styles = useStyles();
  const { status, trips, lateCount } = group;
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={groupText(group)}
      style={styles.heading}
    >
      <Icon name={STATUS_ICONS[status]} tone={status} size={18} />
      <Txt variant="strong">{STATUS_NAMES[status]}</Txt>
      <Txt variant="strong" tone="faint" tabular style={styles.count}>
        {trips.length}
      </Txt>
      {lateCount > 0 && (
        <Txt variant="smallBold" tone="late" tabular>
          {lateCount} late
        </Txt>
      )}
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
