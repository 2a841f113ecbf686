import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTheme } from '../../theme/useTheme';
import { PickerButton } from './PickerButton';
import type { ChoicePickerProps } from './pickers';

/** On iOS the picker is a tall wheel, so it stays folded beneath the field until asked for. */
export const ChoicePicker = ({
  label,
  options,
  value,
  invalid,
  onValueChange,
}: ChoicePickerProps) => {
  const { text, type } = useTheme();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ''}
        empty={value === ''}
        icon={open ? 'chevron-up' : 'chevron-down'}
        open={open}
        invalid={invalid}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Picker
          selectedValue={value}
          onValueChange={(chosen) => onValueChange(chosen)}
          itemStyle={{ ...type.input, color: text.main }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      )}
    </>
  );
};
