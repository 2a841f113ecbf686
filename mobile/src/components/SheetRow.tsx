import { View } from 'react-native';
import type { Tone } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface SheetRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the row one of a set of choices, ticked when true. Without it, it is an action. */
  chosen?: boolean;
  onPress: () => unknown;
}

/** A choice or an action in a Sheet. */
export const SheetRow = ({ title, detail, icon, tone, chosen, onPress }: SheetRowProps) => {
  const styles = useStyles();
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.words}>
        <Txt variant="bodyBold" tone={tone === 'bad' ? 'bad' : 'main'}>
          {title}
        </Txt>
        {detail ? (
          <Txt variant="small" tone="second">
            {detail}
          </Txt>
        ) : null}
      </View>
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
  words: { flex: 1 },
}));
