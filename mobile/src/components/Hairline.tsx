import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

/** A thin line between two parts of a card. */
export const Hairline = () => <View style={useStyles().line} />;

const useStyles = themedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.hairline },
}));
