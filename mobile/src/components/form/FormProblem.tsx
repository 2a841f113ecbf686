import { Banner } from '../Banner';

interface FormProblemProps {
  message: string | null | undefined;
}

/** Why the whole form was not saved, if it was not. It belongs in the footer, above Save. */
export const FormProblem = ({ message }: FormProblemProps) =>
  message ? <Banner tone="bad" message={message} /> : null;
