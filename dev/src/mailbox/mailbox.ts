import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code, if the mail carries one. */
  code: string | undefined;
  receivedAt: Date;
  /** The name that the sender greeted with. */
  greeting: string;
  encrypted: boolean;
}

export interface Mailbox {
  /** What the server takes as SMTP_URL. */
  smtpUrl: string;
  /** Everything received, oldest first. */
  mails: readonly ReceivedMail[];
  /** The oldest mail to an address that no call has taken yet. Waits for one if need be. */
  nextMail: (address: string) => Promise<ReceivedMail>;
  /** The code of the next such mail that has one. */
  nextCode: (address: string) => Promise<string>;
  /** How many times a sender has connected. */
  connections: () => number;
  close: () => Promise<void>;
}

interface MailboxOptions {
  port?: number;
  /** With a certificate, it offers STARTTLS. It never asks for a password. */
  tls?: { key: string; cert: string };
  onMail?: (mail: ReceivedMail) => void;
}

/** A real SMTP server on loopback, which keeps mail instead of delivering it. */
export const startMailbox = async ({
  port = 0,
  tls,
  onMail,
}: MailboxOptions = {}): Promise<Mailbox> => {
  const mails: ReceivedMail[] = [];
  const taken = new Set<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  let connections = 0;

  const smtp = new SMTPServer({
    ...tls,
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope, hostNameAppearsAs: greeting, secure: encrypted }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const code = /^\d{6}\b/.exec(subject)?.[0];
        for (const { address: to } of envelope.rcptTo) {
          const delivery = { receivedAt: new Date(), greeting, encrypted };
          const mail = { to, subject, text, html: html || '', code, ...delivery };
          mails.push(mail);
          onMail?.(mail);
        }
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that disconnects mid-mail must not crash the mailbox.
  smtp.on('error', () => {});
  smtp.server.on('connection', () => connections++);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  const nextMail = async (address: string): Promise<ReceivedMail> => {
    const mail = mails.find((each) => each.to === address && !taken.has(each));
    if (!mail) return once(arrivals, 'mail').then(() => nextMail(address));
    taken.add(mail);
    return mail;
  };
  const nextCode = async (address: string): Promise<string> =>
    (await nextMail(address)).code ?? nextCode(address);

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    nextMail,
    nextCode,
    connections: () => connections,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
};

/** Shows a mail in the terminal: pass it as `onMail`. */
export const printMail = ({ to, subject }: ReceivedMail): void =>
  console.log(`Mail to ${to}: ${subject}`);
