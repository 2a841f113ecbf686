import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchBoxProps extends InputBoxProps {
  /** What a screen reader says. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input with a button that clears it. */
export const SearchBox = ({ label, ...input }: SearchBoxProps) => (
  <InputBox
    role="searchbox"
    aria-label={label}
    icon="search-outline"
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      input.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="faint"
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      )
    }
    {...input}
  />
);
