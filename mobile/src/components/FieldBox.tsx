import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

interface FieldBoxProps {
  focused: boolean;
  invalid: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The border of every input: violet when focused, red with an error. */
export const FieldBox = ({ focused, invalid, children, style }: FieldBoxProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {children}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, size, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.field,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.bad.ink, outlineColor: tones.bad.ink },
}));
