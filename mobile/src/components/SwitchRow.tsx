import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { Txt } from './Txt';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** The system's switch, opposite what it turns on. */
export const SwitchRow = ({ label, hint, leading, ...toggle }: SwitchRowProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.words}>
        <Txt variant="bodyBold">{label}</Txt>
        {hint ? (
          <Txt variant="small" tone="second">
            {hint}
          </Txt>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        trackColor={{ false: colors.fieldEdge, true: colors.accent }}
        ios_backgroundColor={colors.fieldEdge}
        thumbColor={colors.white}
        {...Platform.select({
          web: { activeThumbColor: colors.white, style: styles.browserSwitch },
        })}
        {...toggle}
      />
    </View>
  );
};

const useStyles = themedStyles(({ size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  words: { flex: 1 },
  browserSwitch: { height: 26 },
}));
