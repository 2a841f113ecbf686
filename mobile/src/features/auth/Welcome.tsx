import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo';
import { Txt } from '../../components/Txt';
import { YardScene } from '../../components/YardScene';
import { themedStyles } from '../../theme/themedStyles';

interface WelcomeProps {
  children: ReactNode;
}

/** The signed-out page. Its picture shrinks on a short phone, to keep the button visible. */
export const Welcome = ({ children }: WelcomeProps) => {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={[styles.fill, { paddingBottom: bottom }]}
    >
      <YardScene height={Math.min(360, height * 0.36)} />
      <View style={styles.column}>
        <View style={styles.brand}>
          <Logo />
          <Wordmark />
          <Txt tone="second" center>
            Every trip through your yard, from assignment to the gate.
          </Txt>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
};

/** The name, in two tones. */
const Wordmark = () => (
  <Txt variant="display" role="heading">
    Out
    <Txt variant="display" tone="accent">
      gate
    </Txt>
  </Txt>
);

const useStyles = themedStyles(({ colors, space }) => ({
  page: { backgroundColor: colors.canvas },
  fill: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'space-between',
    gap: space.xxl,
    width: '100%',
    maxWidth: 420,
    maxHeight: 520,
    paddingHorizontal: space.xxl,
    paddingBottom: space.xxl,
  },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  actions: { gap: space.md },
}));
