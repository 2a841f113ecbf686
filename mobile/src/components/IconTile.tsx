import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square. */
export const IconTile = ({ icon, tone = 'accent', size = 44 }: IconTileProps) => {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.max(18, Math.round(size / 2))} />
    </View>
  );
};

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
