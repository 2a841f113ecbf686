import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { themedStyles } from '../../../theme/themedStyles';
import { WallText } from './WallText';

export const BAND_HEIGHT = 120;

interface OutageBandProps {
  offline: boolean;
  lastUpdate: string | null;
  /** Whether the device kept only part of Board. */
  partial: boolean;
  scale: number;
}

/** Tells a whole room that the wall is out of date. */
export const OutageBand = ({ offline, lastUpdate, partial, scale }: OutageBandProps) => (
  <View role="alert" style={[useStyles().band, { height: BAND_HEIGHT * scale, gap: 24 * scale }]}>
    <Icon name="cloud-offline" tone="onBad" size={72 * scale} />
    <WallText variant="display" size={(partial ? 44 : 64) * scale} tone="onBad">
      {offline ? 'No connection.' : 'The server is having trouble.'}
      {lastUpdate && ` Last update ${lastUpdate}.`}
      {partial && ' Counts may be low.'}
    </WallText>
  </View>
);

const useStyles = themedStyles(({ tones }) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.bad.ink,
  },
}));
