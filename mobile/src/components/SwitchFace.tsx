import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** The native switch, for display only. SwitchRow handles the tap. */
export const SwitchFace = ({ on }: { on: boolean }) => {
  const { colors } = useTheme();
  return (
    <Switch
      value={on}
      trackColor={{ false: colors.switchOff, true: colors.accent }}
      ios_backgroundColor={colors.switchOff}
      thumbColor={colors.white}
    />
  );
};
