import { instantShowing, wallClockAt } from '@outgate/domain';
import { useState, type CSSProperties } from 'react';
import { now } from '../../services/clock';
import type { Theme } from '../../theme/theme';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';
import { FieldBox } from '../FieldBox';
import { Txt } from '../Txt';
import type { MomentPickerProps } from './pickers';

// `max` keeps the year to four digits, so that typing moves on to the next part.
const INPUTS = {
  date: { type: 'date', max: '9999-12-31' },
  datetime: { type: 'datetime-local', max: '9999-12-31T23:59' },
};

/** The browser's own date input, read and written as the wall clock of `timezone`. */
export const MomentPicker = ({
  label,
  mode,
  timezone,
  value,
  placeholder,
  emptyIsNow = false,
  invalid,
  trailing,
  onValueChange,
}: MomentPickerProps) => {
  const theme = useTheme();
  const styles = useStyles();
  // While it has the focus the input keeps its own text, so a half-typed year is not rewritten.
  const [draft, setDraft] = useState<string | null>(null);
  const focused = draft !== null;

  const wallClock = (instant: string) =>
    wallClockAt(instant, timezone).slice(0, INPUTS[mode].max.length);
  const instantOf = (typed: string) =>
    instantShowing(mode === 'date' ? `${typed}T12:00` : typed, timezone, now());
  const held = value ? wallClock(value) : '';
  const vacant = value === null && !focused;
  const blankIn = ({ validity }: HTMLInputElement) => (emptyIsNow && validity.badInput ? '' : null);

  return (
    <FieldBox focused={focused} invalid={invalid}>
      <input
        {...INPUTS[mode]}
        aria-label={label}
        aria-invalid={invalid}
        value={draft ?? held}
        onFocus={() => setDraft(value === null && emptyIsNow ? wallClock(now()) : held)}
        onBlur={({ target }) => {
          setDraft(null);
          if (value === '') onValueChange(blankIn(target));
        }}
        onChange={({ target }) => {
          if (focused) setDraft(target.value);
          onValueChange(target.value ? instantOf(target.value) : blankIn(target));
        }}
        style={inputStyle(theme, vacant)}
      />
      {vacant && (
        <Txt variant="input" tone={emptyIsNow ? 'main' : 'faint'} style={styles.placeholder}>
          {placeholder}
        </Txt>
      )}
      {trailing}
    </FieldBox>
  );
};

const inputStyle = ({ dark, space, text, type }: Theme, vacant: boolean): CSSProperties => ({
  ...type.input,
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `0 ${space.md}px 0 ${space.lg}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: vacant ? 'transparent' : text.main,
  colorScheme: dark ? 'dark' : 'light',
});

const useStyles = themedStyles(({ space }) => ({
  placeholder: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
}));
