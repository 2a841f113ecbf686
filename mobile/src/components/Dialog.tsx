import { useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { themedStyles } from '../theme/themedStyles';
import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay, Scrim } from './Overlay';
import { RevealingScroll } from './RevealingScroll';
import { CompactText, Txt } from './Txt';

interface DialogProps {
  /** Leave it out where the dialog is rendered only while open. */
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why confirming failed. */
  error?: string;
  onConfirm: () => unknown;
  onClose: () => void;
  /** Fields, beneath the message. */
  children?: ReactNode;
}

/** A question with two answers. A stray tap outside never closes it, so nothing typed is lost. */
export const Dialog = ({
  visible = true,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger = false,
  busy = false,
  error,
  onConfirm,
  onClose,
  children,
}: DialogProps) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  if (!visible) return null;

  return (
    <Overlay
      transparent
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={() => !busy && onClose()}
    >
      <Scrim onPress={() => Keyboard.dismiss()} />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View style={[styles.card, { marginTop: top + MARGIN, marginBottom: bottom + MARGIN }]}>
          <RevealingScroll
            alwaysBounceVertical={false}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setNeeded(height)}
            contentContainerStyle={styles.body}
          >
            <View style={styles.words}>
              <Txt role="heading" aria-level={2} variant="title">
                {title}
              </Txt>
              {message ? <Txt tone="second">{message}</Txt> : null}
            </View>
            {children}
          </RevealingScroll>
          <View style={[styles.foot, needed > room + 1 && styles.underMore]}>
            <CompactText>
              {error ? <Banner tone="bad" message={error} /> : null}
              <View style={styles.answers}>
                <Button
                  label={cancelLabel}
                  variant="outline"
                  size="medium"
                  disabled={busy}
                  onPress={onClose}
                  style={styles.answer}
                />
                <Button
                  label={confirmLabel}
                  variant={danger ? 'danger' : 'solid'}
                  size="medium"
                  busy={busy}
                  onPress={onConfirm}
                  style={styles.answer}
                />
              </View>
            </CompactText>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const MARGIN = 16;

const useStyles = themedStyles(({ colors, radius, space }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: MARGIN,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  body: { gap: space.lg, padding: space.xl, paddingBottom: space.sm },
  foot: {
    gap: space.lg,
    padding: space.xl,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.card,
  },
  // The line shows that the body scrolls.
  underMore: { borderColor: colors.hairline },
  words: { gap: space.sm },
  // Long labels stack, with the confirming answer on top.
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    rowGap: space.sm,
    columnGap: '3.5%',
  },
  answer: { flexGrow: 1, minWidth: '48%' },
}));
