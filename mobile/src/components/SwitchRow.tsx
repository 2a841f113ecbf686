import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { SwitchFace } from './SwitchFace';
import { Tappable } from './Tappable';
import { RowWords } from './RowWords';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** A switch opposite what it turns on. The whole row takes the tap. */
export const SwitchRow = ({
  label,
  hint,
  leading,
  value,
  disabled,
  onValueChange,
}: SwitchRowProps) => {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      {leading}
      <RowWords title={label} detail={hint} />
      <View aria-hidden style={[styles.face, disabled && styles.disabled]}>
        <SwitchFace on={value} />
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles(({ radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    borderRadius: radius.sm,
  },
  face: { pointerEvents: 'none' },
  disabled: { opacity: 0.45 },
}));
