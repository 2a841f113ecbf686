import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { RowWords } from './RowWords';

interface SheetRowProps {
  title: string;
  detail?: string;
  chosen: boolean;
  onPress: () => unknown;
}

/** A choice in a Sheet, ticked while it is the current one. */
export const SheetRow = ({ title, detail, chosen, onPress }: SheetRowProps) => {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <RowWords title={title} detail={detail} />
      {chosen && <Icon name="checkmark" tone="accent" size={22} />}
    </Tappable>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.panel },
}));
