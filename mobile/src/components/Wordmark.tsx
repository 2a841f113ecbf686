import { Txt } from './Txt';

interface WordmarkProps {
  variant?: 'display' | 'title';
}

/** The name, in two tones. */
export const Wordmark = ({ variant = 'display' }: WordmarkProps) => (
  <Txt variant={variant} role={variant === 'display' ? 'heading' : undefined}>
    Out
    <Txt variant={variant} tone="accent">
      gate
    </Txt>
  </Txt>
);
