import { Txt } from './Txt';

/** The name, in two tones. */
export const Wordmark = () => (
  <Txt variant="display" role="heading">
    Out
    <Txt variant="display" tone="accent">
      gate
    </Txt>
  </Txt>
);
