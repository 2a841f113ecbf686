import { clockText, countText } from '@outgate/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../components/Logo';
import { useNow } from '../../../data/cache/useNow';
import { useYard } from '../../../data/cache/useYard';
import type { WallCount } from './wallSections';
import { WallText } from './WallText';

const ROW_HEIGHT = 104;
const BUTTONS_HEIGHT = 44;
/** Any narrower, and one row would leave the center's name no room. */
const LEAST_FOR_ONE_ROW = 800;
/** The width at which a stacked header's sizes are given. */
const STACKED_WIDTH = 540;

/** One row at the wall's scale or, in a narrow window, the counts and buttons under the name. */
export const headerLayout = (width: number, wallScale: number) => {
  if (width >= LEAST_FOR_ONE_ROW) {
    return { stacked: false, scale: wallScale, height: ROW_HEIGHT * wallScale };
  }
  const scale = Math.min(0.7, width / STACKED_WIDTH);
  return { stacked: true, scale, height: 1.75 * ROW_HEIGHT * scale + BUTTONS_HEIGHT };
};

interface WallHeaderProps extends ReturnType<typeof headerLayout> {
  counts: WallCount[];
  actions: ReactNode;
}

/** The center, its counts and its clock. */
export const WallHeader = ({ counts, actions, stacked, scale, height }: WallHeaderProps) => {
  const { name, timezone } = useYard().center;
  const time = useNow((now) => clockText(now, timezone));
  const frame = { height, paddingHorizontal: 8 * scale };

  const title = (
    <View style={[styles.row, styles.name, { gap: 16 * scale }]}>
      <Logo size={52 * scale} />
      <WallText role="heading" aria-level={1} variant="display" size={40 * scale}>
        {name}
      </WallText>
      {!stacked && actions}
    </View>
  );
  const figures = counts.map(({ label, count, tone }) => (
    <View key={label} accessible role="group" aria-label={`${label}: ${count}`}>
      <WallText size={44 * scale} tone={count > 0 ? tone : 'faint'} tabular center>
        {countText(count)}
      </WallText>
      <WallText variant="bodyBold" size={17 * scale} tone="second" center>
        {label}
      </WallText>
    </View>
  ));
  const clock = (
    <WallText
      variant="display"
      size={(stacked ? 40 : 64) * scale}
      tabular
      style={{ marginLeft: 24 * scale }}
    >
      {time}
    </WallText>
  );

  return stacked ? (
    <View style={[frame, styles.stack]}>
      <View style={styles.row}>
        {title}
        {clock}
      </View>
      <View style={[styles.row, styles.spread]}>{figures}</View>
      <View style={[styles.row, styles.spread]}>{actions}</View>
    </View>
  ) : (
    <View style={[frame, styles.row, { gap: 44 * scale }]}>
      {title}
      {figures}
      {clock}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { justifyContent: 'space-evenly' },
  spread: { justifyContent: 'space-between' },
  name: { flex: 1 },
});
