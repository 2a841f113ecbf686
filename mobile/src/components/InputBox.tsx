import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { FieldBox } from './FieldBox';
import { Icon, type IconName } from './Icon';
import { forgetLastTap } from './strayTaps';
import { MaxTextScaleContext, Txt } from './Txt';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** What the number counts, shown after it. */
  unit?: string;
  /** Sits inside the box, after the text: an IconButton, say. */
  trailing?: ReactNode;
  invalid?: boolean;
}

/** The one text input, with no label and no form around it. */
export const InputBox = ({
  icon,
  unit,
  trailing,
  invalid = false,
  onFocus,
  onBlur,
  style,
  ...input
}: InputBoxProps) => {
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox focused={focused} invalid={invalid} style={icon && styles.withIcon}>
      {icon && <Icon name={icon} tone="faint" />}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={use(MaxTextScaleContext)}
        placeholderTextColor={theme.text.faint}
        cursorColor={theme.colors.accent}
        // On iOS only a multiline input that grows with its text is kept clear of the keyboard.
        scrollEnabled={!input.multiline}
        onChange={forgetLastTap}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.afterIcon, input.multiline && styles.multiline, style]}
        {...input}
      />
      {unit ? (
        <Txt tone="faint" style={styles.unit}>
          {unit}
        </Txt>
      ) : null}
      {trailing}
    </FieldBox>
  );
};

const useStyles = themedStyles(({ space, text, type }) => ({
  withIcon: { paddingLeft: 14 },
  input: {
    ...type.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: text.main,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { paddingRight: space.lg },
  afterIcon: { paddingLeft: space.sm },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
