import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useTextScale } from '../hooks/useTextScale';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

export const NOTICE_ICONS = {
  note: 'information-circle',
  good: 'checkmark-circle',
  bad: 'alert-circle',
  late: 'time',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  /** `late` is for lateness alone. Any other warning is `note` or `bad`. */
  tone?: keyof typeof NOTICE_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  /** Adds a close button after the action. */
  dismiss?: BannerProps['action'];
}

/** A tinted notice, which screen readers announce as it appears. */
export const Banner = ({
  message,
  title,
  tone = 'note',
  icon = NOTICE_ICONS[tone],
  action,
  dismiss,
}: BannerProps) => {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].wash;
  const textScale = useTextScale();

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && tone === 'bad') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View
        accessible
        role={tone === 'bad' ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.notice, { flexBasis: 200 * (action ? textScale : 1) }]}
      >
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          {title ? <Txt variant="smallStrong">{title}</Txt> : null}
          <Txt variant="small">{message}</Txt>
        </View>
      </View>
      <View style={styles.actions}>
        {action && <Button variant="bare" size="small" tone={tone} {...action} />}
        {dismiss && <IconButton icon="close" tone={tone} {...dismiss} />}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ radius, space }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
  },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
}));
