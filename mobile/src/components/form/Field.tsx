import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { RevealContext } from '../ScrollingBody';
import { Txt } from '../Txt';

export interface Labelling {
  label: string;
  required?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export interface FieldProps extends Labelling {
  /** For a field with no text to focus. Given the form's ref, it scrolls into view when wrong. */
  ref?: Ref<{ focus: () => void }>;
  error?: string;
  /** The id of the hint or error, for the input's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

const focusFirstControl = (field: unknown) => {
  if (field instanceof HTMLElement)
    field.querySelector<HTMLElement>('input, select, [tabindex="0"]')?.focus();
};

/** The label above any input, and its hint or error beneath. */
export const Field = ({
  ref,
  label,
  required,
  hint,
  error,
  noteId,
  children,
  style,
}: FieldProps) => {
  const styles = useStyles();
  const reveal = use(RevealContext);
  const field = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        if (Platform.OS === 'web') focusFirstControl(field.current);
        reveal?.(field.current);
      },
    }),
    [reveal],
  );

  return (
    <View ref={field} collapsable={false} style={[styles.field, style]}>
      <View style={styles.head}>
        <Txt variant="label" tone="second" style={styles.label}>
          {label}
        </Txt>
        {required && (
          <Txt aria-hidden variant="label" tone="bad">
            *
          </Txt>
        )}
      </View>
      {children}
      {error ? (
        <Txt id={noteId} role="alert" aria-live="polite" variant="smallBold" tone="bad">
          {error}
        </Txt>
      ) : null}
      {hint && !error ? (
        <Txt id={noteId} variant="small" tone="faint">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  field: { gap: 6 },
  head: { flexDirection: 'row', gap: space.xs },
  label: { flexShrink: 1 },
}));
