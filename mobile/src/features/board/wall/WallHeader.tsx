import { clockText, countText } from '@outgate/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../components/Logo';
import { useNow } from '../../../data/cache/useNow';
import { useYard } from '../../../data/cache/useYard';
import type { WallCount } from './wallSections';
import { WallText } from './WallText';

export const HEADER_HEIGHT = 104;

interface WallHeaderProps {
  counts: WallCount[];
  actions: ReactNode;
  scale: number;
}

/** The center, its counts and its clock. */
export const WallHeader = ({ counts, actions, scale }: WallHeaderProps) => {
  const { name, timezone } = useYard().center;
  const clock = useNow((now) => clockText(now, timezone));
  const height = HEADER_HEIGHT * scale;
  return (
    <View style={[styles.row, { height, gap: 44 * scale, paddingHorizontal: 8 * scale }]}>
      <View style={[styles.row, styles.name, { gap: 16 * scale }]}>
        <Logo size={52 * scale} />
        <WallText role="heading" aria-level={1} variant="display" size={40 * scale}>
          {name}
        </WallText>
        {actions}
      </View>
      {counts.map(({ label, count, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${count}`}>
          <WallText size={44 * scale} tone={count > 0 ? tone : 'faint'} tabular center>
            {countText(count)}
          </WallText>
          <WallText variant="bodyBold" size={17 * scale} tone="second" center>
            {label}
          </WallText>
        </View>
      ))}
      <WallText variant="display" size={64 * scale} tabular style={{ marginLeft: 24 * scale }}>
        {clock}
      </WallText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
