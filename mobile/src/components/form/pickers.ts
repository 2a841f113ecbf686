import type { ReactNode } from 'react';

export interface Choice {
  value: string;
  label: string;
}

export interface ChoicePickerProps {
  label: string;
  /** One of them has `value`. The one whose value is empty stands for no choice yet. */
  options: readonly Choice[];
  value: string;
  invalid: boolean;
  onValueChange: (value: string) => void;
}

export interface MomentPickerProps {
  label: string;
  mode: 'date' | 'datetime';
  timezone: string;
  /** An ISO instant. In a browser it is empty while half typed, which must never pass for "Now". */
  value: string | null;
  /** Where a phone's picker starts while there is no value. By default, the present. */
  startAt?: string;
  /** Shown while there is no value. */
  placeholder: string;
  /** Whether no value stands for the present, rather than for no choice yet. */
  emptyIsNow?: boolean;
  invalid: boolean;
  trailing?: ReactNode;
  onValueChange: (instant: string | null) => void;
}
