import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo';
import { Txt } from '../../components/Txt';
import { YardScene } from '../../components/YardScene';
import { useTextScale } from '../../hooks/useTextScale';
import { themedStyles } from '../../theme/themedStyles';

/** What the name, a notice and the button take, at the usual text size. */
const CONTENT_HEIGHT = 390;
const SCENE_HEIGHT = { least: 120, most: 360 };

interface WelcomeProps {
  children: ReactNode;
}

/** The signed-out page. Its picture shrinks or goes where room is short, to keep the button visible. */
export const Welcome = ({ children }: WelcomeProps) => {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = height - CONTENT_HEIGHT * useTextScale();
  const sceneHeight = Math.min(SCENE_HEIGHT.most, height * 0.36, room);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={[styles.fill, { paddingBottom: bottom }]}
    >
      {sceneHeight < SCENE_HEIGHT.least ? (
        <View style={[styles.noScene, { height: top }]} />
      ) : (
        <YardScene height={sceneHeight} />
      )}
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
  noScene: { marginBottom: space.lg },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: space.xxl,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: space.xxl,
    paddingBottom: space.xxl,
  },
  brand: {
    flexGrow: 1,
    maxHeight: 380,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  actions: { gap: space.md },
}));
