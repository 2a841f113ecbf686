import { join } from 'node:path';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import { APP_SCHEME, Refusal } from '@outgate/domain';
import { emailField } from '@outgate/domain/schemas';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { mark } from '../core/mark.ts';
import { renderPage } from '../core/views.ts';
import { VIEWS_FOLDER, WEB_FONTS_FOLDER } from '../folders.ts';
import { refusalFor, refuseUnknownAddress } from '../middlewares/errors.ts';
import { networkOf, SIGNED_OUT } from '../middlewares/rateLimit.ts';
import { allowContent, SELF } from '../middlewares/security.ts';
import { awaitedCode, codeLifeLeft, redeemCode, sendCode } from '../services/signIn/codes.ts';
import { CODE_LIFE } from '../services/signIn/limits.ts';

const PHONE_APP = `${APP_SCHEME}://signed-in`;
const error = 'This sign-in link is not valid';

/** What the app opened the page with. The forms carry it in hidden fields, so no cookie is needed. */
const linkSchema = (returnAddresses: string[]) =>
  z.object(
    {
      redirect_uri: z.literal(returnAddresses, { error }),
      state: z.string({ error }).regex(/^[ -~]{1,512}$/),
      code_challenge: z.string({ error }).regex(/^[\w-]{43}$/),
    },
    { error },
  );

/** An address as a content policy names it: a site by its origin, an app by its scheme. */
const policySource = (address: string) => {
  const { origin, protocol } = new URL(address);
  return protocol.startsWith('http') ? origin : protocol;
};

/** Turns a refusal into a value, to be shown beside its field. */
const orRefusal = <Result>(work: Promise<Result>) =>
  work.catch((failure: unknown) => {
    if (failure instanceof Refusal) return failure;
    throw failure;
  });

const countdown = (lifeLeft: number) => ({
  secondsLeft: Math.ceil(lifeLeft / 1000),
  secondsInAll: CODE_LIFE / 1000,
});

const show = (reply: FastifyReply, page: string, facts: object, refusal?: Refusal) =>
  reply
    .code(refusal?.status ?? 200)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(renderPage(page, { ...facts, problem: refusal?.message }));

/** The organization sign-in: a work email, then a mailed code, then back to the app with a grant. */
export const signInPages: FastifyPluginAsyncZod<{ returnAddresses?: string[] }> = async (
  app,
  options,
) => {
  const { deps } = app;
  const returns = [PHONE_APP, `${deps.publicUrl}/signed-in`, ...(options.returnAddresses ?? [])];
  const link = linkSchema(returns);
  const opening = link.extend({ change_email: z.string().optional() });
  const emailForm = link.extend({ email: z.string().catch('') });
  const codeForm = link.extend({ email: emailField, code: z.string().catch('') });

  const own = [SELF];
  // Browsers also apply form-action to the redirect that answers a form.
  const formAction = [SELF, ...new Set(returns.map(policySource))];
  app.addHook(
    'onRequest',
    allowContent({ styleSrc: own, fontSrc: own, imgSrc: own, scriptSrc: own, formAction }),
  );
  app.setErrorHandler((failure: FastifyError, request, reply) =>
    show(reply, 'failure', {}, refusalFor(failure, request)),
  );
  app.setNotFoundHandler(refuseUnknownAddress);
  await app.register(formBody);
  await app.register(staticFiles, {
    root: [join(VIEWS_FOLDER, 'assets'), WEB_FONTS_FOLDER],
    prefix: '/assets',
    maxAge: '1h',
  });

  app.get('/logo.svg', (_request, reply) =>
    reply
      .type('image/svg+xml')
      .header('cache-control', 'max-age=3600')
      .send(renderPage('logo', mark)),
  );

  const config = SIGNED_OUT;

  // Someone who left to fetch their code may come back through the app, which opens the page anew.
  app.get('/', { config, schema: { querystring: opening } }, async ({ query }, reply) => {
    const code = query.change_email ? undefined : await awaitedCode(deps, query.code_challenge);
    if (!code) return show(reply, 'email', query);
    return show(reply, 'code', { ...query, email: code.email, ...countdown(code.lifeLeft) });
  });

  app.post('/', { config, schema: { body: emailForm } }, async ({ body }, reply) => {
    const email = emailField.safeParse(body.email);
    if (email.error) return show(reply, 'email', body, refusalFor(email.error, reply.request));
    const attempt = { ...body, email: email.data };
    const sent = await orRefusal(sendCode(deps, attempt, networkOf(reply.request)));
    // Nothing more is awaited here, so the page is sent before the mail starts.
    if (typeof sent === 'number') {
      return show(reply, 'code', { ...attempt, ...countdown(CODE_LIFE), codesSoFar: sent });
    }

    const time = countdown(await codeLifeLeft(deps, attempt));
    // When a second code is refused, the first may still be entered.
    return show(reply, time.secondsLeft ? 'code' : 'email', { ...attempt, ...time }, sent);
  });

  app.post('/code', { config, schema: { body: codeForm } }, async ({ body }, reply) => {
    const grant = await orRefusal(redeemCode(deps, body, body.code));
    if (grant instanceof Refusal) {
      return show(reply, 'code', { ...body, ...countdown(await codeLifeLeft(deps, body)) }, grant);
    }
    const answer = new URLSearchParams({ grant, state: body.state }).toString();
    return reply
      .header('cache-control', 'no-store')
      .redirect(`${body.redirect_uri}?${answer}`, 303);
  });
};
