import { isIPv4 } from 'node:net';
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

// Mail servers refuse a sender with many connections, which a whole shift signing in would open.
const CONNECTIONS = 3;

/** Anyone can cause a check, and each is a connection, so its result is reused for this long. */
const CHECK_REUSED_MS = 5_000;

/** Relays refuse a name that is not the sender's own. SMTP writes an IP address in brackets. */
const greetingFor = ({ hostname }: URL) =>
  isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');

export const smtpMailer = (url: string, from: string, publicUrl: string): Mailer => {
  const onLoopback = LOOPBACK.test(new URL(url).hostname);
  const transport = createTransport(
    {
      url,
      name: greetingFor(new URL(publicUrl)),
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
  let lastCheck: Promise<unknown>;
  let nextCheckAt = 0;
  return {
    async send(mail) {
      await inTurn(() => transport.sendMail(mail));
    },
    async check() {
      if (performance.now() >= nextCheckAt) {
        nextCheckAt = Infinity;
        lastCheck = transport
          .verify()
          .finally(() => (nextCheckAt = performance.now() + CHECK_REUSED_MS));
      }
      await lastCheck;
    },
  };
};
