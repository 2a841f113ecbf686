import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';
import { FieldBox } from '../FieldBox';
import { Icon } from '../Icon';
import type { ChoicePickerProps } from './pickers';

/** The drop-down list of Android and of browsers. */
export const ChoicePicker = ({
  label,
  options,
  value,
  invalid,
  onValueChange,
}: ChoicePickerProps) => {
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox focused={focused} invalid={invalid} style={styles.box}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(chosen) => onValueChange(chosen)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        dropdownIconColor={theme.text.second}
        style={[styles.picker, value === '' && styles.empty]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
      {Platform.OS === 'web' && (
        <View style={styles.arrow}>
          <Icon name="chevron-down" tone="second" />
        </View>
      )}
    </FieldBox>
  );
};

const useStyles = themedStyles(({ colors, space, text, type }) => ({
  box: { paddingHorizontal: space.md },
  picker: {
    ...type.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingRight: Platform.select({ web: space.xxl }),
    borderWidth: 0,
    color: text.main,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
  empty: { color: text.faint },
}));
