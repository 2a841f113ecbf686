import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

/** Browsers have no switch of their own, so this draws one like a phone's. */
export const SwitchFace = ({ on }: { on: boolean }) => {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.switchOff },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.white },
}));
