import { useEffect, useId } from 'react';
import { AccessibilityInfo, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { useWideScreen } from '../hooks/useWideScreen';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { NOTICE_ICONS } from './Banner';
import { Icon } from './Icon';
import { RowWords } from './RowWords';
import { CompactText } from './Txt';

/** Toasts float above both of these, so they hide no title, tab or main action. */
const USUAL_FOOTER = 84;
const TAB_BAR_ROOM = 60;
const GAP = 8;

/** The height of each mounted footer. A second button or large text makes one taller than usual. */
const useFooterHeights = create<Record<string, number>>(() => ({}));

/** Gives the `onLayout` of a footer that toasts must stay above. */
export const useToastClearance = () => {
  const id = useId();
  useEffect(() => () => useFooterHeights.setState(({ [id]: _, ...others }) => others, true), [id]);
  return ({ nativeEvent }: LayoutChangeEvent) =>
    useFooterHeights.setState({ [id]: nativeEvent.layout.height });
};

interface Notice {
  tone: 'good' | 'bad' | 'note';
  title: string;
  detail?: string;
}

const show = (tone: Notice['tone'], visibilityTime: number) => (title: string, detail?: string) => {
  Toast.show({ type: 'notice', visibilityTime, props: { tone, title, detail } satisfies Notice });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
};

/** Shows a toast. An error stays longer. */
export const toast = { good: show('good', 2500), note: show('note', 4000), bad: show('bad', 6000) };

const NoticeCard = ({ tone, title, detail }: Notice) => {
  const styles = useStyles();
  const { ink, wash } = useTheme().tones[tone];
  // The library fixes its offsets as a toast appears, and a footer may come later.
  const marginBottom = useFooterHeights(
    (heights) => Math.max(USUAL_FOOTER, ...Object.values(heights)) + GAP,
  );
  return (
    <View
      role="alert"
      style={[styles.card, { marginBottom, borderColor: ink, backgroundColor: wash }]}
    >
      <Icon name={NOTICE_ICONS[tone]} tone={tone} size={24} />
      <CompactText>
        <RowWords title={title} detail={detail} />
      </CompactText>
    </View>
  );
};

const config: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) =>
    isVisible && <NoticeCard {...props} />,
};

/** Where toasts appear. Render it once, after the navigator. */
export const Toaster = () => (
  <Toast
    config={config}
    // Until the first toast, the library would keep one of its own off screen, in reach of Tab.
    type="notice"
    swipeable={false}
    // Its slide would run in JavaScript on Android, and stall behind the change of screen.
    animationConfig={{ type: 'timing', duration: 0 }}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + (useWideScreen() ? 0 : TAB_BAR_ROOM)}
    keyboardOffset={0}
  />
);

const useStyles = themedStyles(({ radius, shadow, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: 420,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    boxShadow: shadow,
    // Whatever is beneath stays usable.
    pointerEvents: 'none',
  },
}));
