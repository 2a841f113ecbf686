import { withoutInvisibles } from '@outgate/domain';
import { useId, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { InputBox, type InputBoxProps } from '../InputBox';
import { useBoundText, type Binding } from './binding';
import { Field, type FieldLabelProps } from './Field';
import { Suggestions } from './Suggestions';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    Binding<Values, Output>,
    FieldLabelProps,
    Omit<InputBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'invalid' | 'style' | 'ref'> {
  /** Applied on leaving the field: changing text while it is typed doubles letters on Android. */
  tidy?: (text: string) => string;
  /** Offered beneath the field, narrowed by what has been typed. */
  suggestions?: readonly string[];
  onSuggestion?: (suggestion: string) => void;
}

/** A form's text input. It takes TextInput's props too, such as `inputMode` for the keypad. */
export const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  required,
  hint,
  style,
  tidy,
  suggestions,
  onSuggestion,
  ...input
}: TextFieldProps<Values, Output>) => {
  const { text, error, onChange, onBlur, attach } = useBoundText({ control, name });
  const noteId = useId();
  const inputRef = useRef<TextInput>(null);

  const leave = () => {
    const tidied = tidy?.(text) ?? text;
    if (tidied !== text) onChange(tidied);
    onBlur();
  };

  const accept = (suggestion: string) => {
    onChange(suggestion);
    onSuggestion?.(suggestion);
  };

  return (
    <Field
      ref={attach}
      inputRef={inputRef}
      label={label}
      required={required}
      hint={hint}
      error={error}
      noteId={noteId}
      after={suggestions && <Suggestions all={suggestions} typed={text} onAccept={accept} />}
      style={style}
    >
      <InputBox
        ref={inputRef}
        aria-label={label}
        aria-required={required}
        aria-describedby={(error ?? hint) && noteId}
        accessibilityHint={error ?? hint}
        autoComplete="off"
        autoCorrect={input.multiline ?? false}
        invalid={error !== undefined}
        value={text}
        onChangeText={(typed) => onChange(withoutInvisibles(typed))}
        onBlur={leave}
        {...input}
      />
    </Field>
  );
};
