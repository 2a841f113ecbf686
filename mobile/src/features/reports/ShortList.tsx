import { countText, type Listing } from '@outgate/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import { useYardNavigation } from '../../routes';
import type { Ink } from '../../theme/theme';
import { themedStyles } from '../../theme/themedStyles';

const ROWS_ON_CARD = 3;

interface TripLine {
  id: string;
  code: string;
  figure: string;
  detail: string;
}

interface ShortListProps extends Listing<TripLine> {
  title: string;
  /** Which trips a list that is cut short keeps. */
  kept: 'longest' | 'latest';
  figureTone: Ink;
}

/** The first few trips of a list, with the rest on a sheet. Each opens its detail. */
export const ShortList = ({ title, total, items, kept, figureTone }: ShortListProps) => {
  const styles = useStyles();
  const navigation = useYardNavigation();
  // The sheet closes while a trip's detail is open, and reopens after Back.
  const focused = useIsFocused();
  const [open, setOpen] = useState(false);
  const cut = total > items.length;
  const more = cut ? `See the ${items.length} ${kept}` : `See all ${total}`;

  const rows = items.map(({ id, code, figure, detail }) => (
    <Tappable
      key={id}
      onPress={() => navigation.navigate('TripDetail', { tripId: id })}
      style={styles.row}
    >
      <View style={styles.words}>
        <View style={styles.head}>
          <Txt variant="smallStrong" style={styles.code}>
            {code}
          </Txt>
          <Txt variant="smallStrong" tone={figureTone} tabular>
            {figure}
          </Txt>
        </View>
        <Txt variant="caption" tone="second">
          {detail}
        </Txt>
      </View>
      <Icon name="chevron-forward" tone="faint" size={18} />
    </Tappable>
  ));

  return (
    <View style={styles.list}>
      {rows.slice(0, ROWS_ON_CARD)}
      {total > ROWS_ON_CARD && (
        <Button
          variant="bare"
          size="small"
          label={more}
          aria-label={`${more}: ${title}`}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet visible={open && focused} title={title} onClose={() => setOpen(false)}>
        {cut && (
          <Txt variant="small" tone="second" style={styles.cut}>
            These are the {items.length} {kept} of {countText(total)}. The CSV has them all.
          </Txt>
        )}
        <View>{rows}</View>
      </Sheet>
    </View>
  );
};

const useStyles = themedStyles(({ colors, size, space }) => ({
  list: { marginBottom: -space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 2 },
  head: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  code: { flexGrow: 1, maxWidth: '100%' },
  cut: { marginBottom: space.sm },
}));
