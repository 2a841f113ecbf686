import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Rejects unless the mail server answers and accepts our credentials. Sends nothing. */
  check(): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

// Mail servers turn away a sender that opens many connections, as a change of shift would.
const CONNECTIONS = 3;

export const smtpMailer = (url: string, from: string): Mailer => {
  const onLoopback = LOOPBACK.test(new URL(url).hostname);
  const transport = createTransport(
    {
      url,
      requireTLS: !onLoopback,
      // A local relay usually offers STARTTLS with a certificate that nobody signed.
      ignoreTLS: onLoopback,
      connectionTimeout: 8_000,
      greetingTimeout: 8_000,
      socketTimeout: 20_000,
    },
    { from },
  );
  const inTurn = pLimit(CONNECTIONS);
  let checking: Promise<unknown> | undefined;
  return {
    async send(mail) {
      await inTurn(() => transport.sendMail(mail));
    },
    async check() {
      await (checking ??= transport.verify().finally(() => (checking = undefined)));
    },
  };
};
