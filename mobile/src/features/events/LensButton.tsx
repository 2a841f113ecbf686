import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { themedStyles } from '../../theme/themedStyles';

interface LensButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  lit?: boolean;
}

/** A round button, big enough for a glove, that shows over any camera picture. */
export const LensButton = ({ lit = false, ...button }: LensButtonProps) => {
  const styles = useStyles();
  return <IconButton {...button} tone="onAccent" style={[styles.button, lit && styles.lit]} />;
};

interface TorchButtonProps {
  on: boolean;
  onChange: (on: boolean) => void;
}

export const TorchButton = ({ on, onChange }: TorchButtonProps) => (
  <LensButton
    icon={on ? 'flashlight' : 'flashlight-outline'}
    label={on ? 'Turn the torch off' : 'Turn the torch on'}
    lit={on}
    onPress={() => onChange(!on)}
  />
);

const useStyles = themedStyles(({ colors, radius }) => ({
  button: { width: 56, height: 56, borderRadius: radius.pill, backgroundColor: colors.scrim },
  lit: { backgroundColor: colors.accent },
}));
