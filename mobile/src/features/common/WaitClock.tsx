import { waitText } from '@outgate/domain';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import type { Wait } from './useWait';

interface WaitClockProps {
  wait: Wait;
}

/**
 * The minutes in a status, which stand out only where they have a limit. Past it the clock says
 * "Late", so that colour is never the only sign.
 */
export const WaitClock = ({ wait: { minutes, limit, late } }: WaitClockProps) => {
  const ink = limit === null ? 'second' : 'main';
  return (
    <View style={styles.clock}>
      <Icon name={late ? 'time' : 'time-outline'} tone={late ? 'late' : 'second'} size={15} />
      <Txt
        variant={limit === null ? 'small' : 'smallStrong'}
        tone={late ? 'late' : ink}
        tabular
        style={styles.text}
      >
        {late ? `Late · ${waitText(minutes)}` : waitText(minutes)}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
