import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useWideScreen } from '../hooks/useWideScreen';
import { themedStyles } from '../theme/themedStyles';
import { IconButton } from './IconButton';
import { Overlay, Scrim } from './Overlay';
import { Txt } from './Txt';

interface SheetProps {
  /** Leave it out where the sheet is rendered only while open. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel of choices that rises from the foot of a phone, and is centred on a wide screen. */
export const Sheet = ({ visible = true, ...sheet }: SheetProps) =>
  visible && <OpenSheet {...sheet} />;

const OpenSheet = ({ title, onClose, children }: SheetProps) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWideScreen();
  const still = useReducedMotion();
  const [risen] = useState(() => new Animated.Value(still ? 1 : 0));
  const translateY = risen.interpolate({ inputRange: [0, 1], outputRange: [64, 0] });

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.timing(risen, { toValue: 1, duration: 200, useNativeDriver });
    rise.start();
    return () => rise.stop();
  }, [risen]);

  return (
    <Overlay
      transparent
      aria-label={title}
      // iOS shows no dialog or share sheet while a modal is still fading out.
      animationType="none"
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: risen }]}>
        <Scrim onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide && styles.wideStage, { paddingTop: top }]}
      >
        <Animated.View
          style={[
            styles.panel,
            wide && styles.widePanel,
            { paddingBottom: bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.head}>
            <Txt role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  widePanel: { maxWidth: 440, borderRadius: radius.xl },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  body: { gap: space.xs, padding: space.lg, paddingTop: space.xs },
}));
