import type { Flag } from '@outgate/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { useMomentText } from './useMomentText';

interface FlagNoticeProps {
  flag: Flag;
  /** For the gate, where it is read at arm's length. */
  large?: boolean;
  /** What can be done about it. */
  children?: ReactNode;
}

/** One flag in full, with who raised it and when. */
export const FlagNotice = ({ flag, large = false, children }: FlagNoticeProps) => {
  const styles = useStyles();
  const moment = useMomentText();
  return (
    <View style={styles.notice}>
      <View accessible role="alert" style={styles.words}>
        <View style={styles.head}>
          <Icon name="flag" tone="bad" size={large ? 24 : 18} />
          <Txt variant={large ? 'title' : 'strong'} tone="bad" style={styles.title}>
            {flag.title}
          </Txt>
        </View>
        {flag.detail !== null && (
          <Txt variant={large ? 'bodyBold' : 'smallBold'}>{flag.detail}</Txt>
        )}
        {flag.note !== null && <Txt variant={large ? 'body' : 'small'}>{flag.note}</Txt>}
        <Txt variant="caption" tone="second">
          {moment(flag.raised_at)} · {flag.raised_by_name}
        </Txt>
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(({ radius, space, tones }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: tones.bad.ink,
    backgroundColor: tones.bad.wash,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
}));
