import { Blank } from './Blank';

interface FailureProps {
  error: Error;
  title?: string;
  onRetry: () => unknown;
}

/** A load error, with a button to try again. */
export const Failure = ({ error, title = 'This could not be loaded', onRetry }: FailureProps) => (
  <Blank
    icon="alert-circle-outline"
    tone="bad"
    title={title}
    message={error.message}
    action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
  />
);
