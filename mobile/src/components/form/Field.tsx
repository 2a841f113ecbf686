import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Platform, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { RevealContext } from '../RevealingScroll';
import { Txt } from '../Txt';

export interface FieldLabelProps {
  label: string;
  required?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export interface FieldProps extends FieldLabelProps {
  /** Given the form's ref, the field takes the focus and scrolls into view when it is wrong. */
  ref?: Ref<{ focus: () => void }>;
  inputRef?: RefObject<TextInput | null>;
  error?: string;
  /** The id of the hint or error, for the input's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
  /** Follows the hint or error, which stays next to the input. */
  after?: ReactNode;
}

const focusFirstControl = (field: unknown) => {
  if (field instanceof HTMLElement) {
    field.querySelector<HTMLElement>('input, select, [tabindex="0"]')?.focus();
  }
};

/** The label above any input, and its hint or error beneath. */
export const Field = ({
  ref,
  inputRef,
  label,
  required,
  hint,
  error,
  noteId,
  children,
  after,
  style,
}: FieldProps) => {
  const styles = useStyles();
  const reveal = use(RevealContext);
  const field = useRef<View>(null);
  const wrong = useRef(false);
  useEffect(() => {
    wrong.current = Boolean(error);
  }, [error]);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        if (inputRef) inputRef.current?.focus();
        else if (Platform.OS === 'web') focusFirstControl(field.current);
        // Waits until the error has rendered and the footer has grown.
        requestAnimationFrame(() => wrong.current && reveal?.(field.current));
      },
    }),
    [inputRef, reveal],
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
      {after}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  field: { gap: 6 },
  head: { flexDirection: 'row', gap: space.xs },
  label: { flexShrink: 1 },
}));
