import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { themedStyles } from '../theme/themedStyles';
import { NOTICE_ICONS } from './Banner';
import { IconTile } from './IconTile';
import { RowWords } from './RowWords';

interface Notice {
  tone: 'good' | 'bad' | 'note';
  title: string;
  detail?: string;
}

const show = (tone: Notice['tone'], visibilityTime: number) => (title: string, detail?: string) => {
  Toast.show({ type: 'notice', visibilityTime, props: { tone, title, detail } satisfies Notice });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
};

/** Says in passing what just happened. Bad news stays longer. */
export const toast = { good: show('good', 2500), note: show('note', 4000), bad: show('bad', 6000) };

const NoticeCard = ({ tone, title, detail }: Notice) => {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <IconTile icon={NOTICE_ICONS[tone]} tone={tone} size={36} />
      <RowWords title={title} detail={detail} />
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
    swipeable={false}
    animationConfig={{ type: 'timing', duration: useReducedMotion() ? 0 : 200 }}
    topOffset={useSafeAreaInsets().top + 6}
  />
);

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: 420,
    padding: 10,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
    boxShadow: shadow,
    // The header beneath stays usable.
    pointerEvents: 'none',
  },
}));
