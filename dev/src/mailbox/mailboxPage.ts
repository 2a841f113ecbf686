import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { FastifyPluginAsync } from 'fastify';
import type { Mailbox } from './mailbox.ts';

const MAILS_SHOWN = 30;
const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

/** Shows a mailbox's latest mail at the root of wherever it is registered. */
export const mailboxPage: FastifyPluginAsync<{ mailbox: Mailbox }> = async (app, { mailbox }) => {
  app.get('/', (_request, reply) => {
    const mails = mailbox.mails.slice(-MAILS_SHOWN).reverse();
    const page = templates.render('mailboxPage', { mails, count: mailbox.mails.length });
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page);
  });

  app.get('/count', () => mailbox.mails.length);
};
