import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Failure } from '../../../components/Failure';
import { Skeleton } from '../../../components/Skeleton';
import { CompactText } from '../../../components/Txt';
import { useOutage } from '../../../data/cache/useOutage';
import { useYard } from '../../../data/cache/useYard';
import { themedStyles } from '../../../theme/themedStyles';
import { StayAwake } from '../StayAwake';
import { useBoardLists } from '../useBoardLists';
import { BAND_HEIGHT, OutageBand } from './OutageBand';
import { WallColumns } from './WallColumns';
import { headerLayout, WallHeader } from './WallHeader';
import { wallLayout } from './wallLayout';
import { wallCounts, wallSections } from './wallSections';
import { WallText } from './WallText';

/** The width at which the header's sizes are given. */
const FULL_WIDTH = 1920;

interface WallProps {
  /** Buttons beside the center's name. */
  actions: ReactNode;
}

/** The whole yard in one window, with nothing to scroll or tap. */
export const Wall = ({ actions }: WallProps) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const { lists, now, error, reload } = useBoardLists();
  const outage = useOutage();
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();

  const scale = Math.min(window.width, 2 * window.height) / FULL_WIDTH;
  const margin = 16 * scale;
  const header = headerLayout(window.width, scale);
  const above = header.height + (outage ? BAND_HEIGHT * scale : 0);
  const area = {
    width: window.width - left - right - 2 * margin,
    height: window.height - top - bottom - above - margin,
  };
  const wall = lists && wallSections(lists, timezone, now);
  const layout = wall && wallLayout(wall.sections, wall.dueNext, area);

  return (
    <View role="main" style={[styles.wall, { paddingTop: top }]}>
      <StayAwake />
      {outage && <OutageBand {...outage} scale={scale} />}
      <View style={{ width: area.width, marginLeft: left + margin }}>
        <WallHeader
          counts={lists ? wallCounts(lists) : []}
          actions={<CompactText>{actions}</CompactText>}
          {...header}
        />
        {error && <Failure error={error} onRetry={reload} />}
        {!layout && !error && <Skeleton rows={8} columns={3} height={64} />}
        {layout && <WallColumns {...layout} />}
        {layout?.columns[0]?.length === 0 && (
          <WallText size={64 * scale} tone="faint" center style={{ marginTop: area.height / 3 }}>
            The yard is clear
          </WallText>
        )}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  wall: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
}));
