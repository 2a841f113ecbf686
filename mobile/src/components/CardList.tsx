import { FlatList, View, type FlatListProps } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

/** A virtualised list with the page's gutters and gaps, for a Screen with `scroll={false}`. */
export const CardList = <Item,>({ contentContainerStyle, ...list }: FlatListProps<Item>) => {
  const styles = useStyles();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...list}
    />
  );
};

const Gap = () => <View style={useStyles().gap} />;

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  header: { gap: space.md, marginBottom: space.md },
  footer: { marginTop: space.md },
  gap: { height: space.md },
}));
