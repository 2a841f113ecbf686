import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { SwitchFace } from './SwitchFace';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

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
      <View style={styles.words}>
        <Txt variant="bodyBold">{label}</Txt>
        {hint ? (
          <Txt variant="small" tone="second">
            {hint}
          </Txt>
        ) : null}
      </View>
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
  words: { flex: 1 },
  face: { pointerEvents: 'none' },
  disabled: { opacity: 0.45 },
}));
