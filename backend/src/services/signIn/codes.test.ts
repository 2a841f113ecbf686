import { afterAll, expect, it, vi } from 'vitest';
import { signInVisit } from '../../../test/signInVisit.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

it('names whom a code is for, since several people may share a mailbox', async () => {
  const external_subject = 'sofia+omar@example.com';
  await server.signIn('operations', await server.addCenter(), {
    external_subject,
    name: 'Omar <Peña>',
  });
  const send = vi.spyOn(server.deps.mailer, 'send');

  const code = await signInVisit(server, external_subject).getCode();
  expect(send).toHaveBeenCalledExactlyOnceWith({
    to: external_subject,
    subject: `${code} is your Outgate sign-in code, Omar <Peña>`,
    text: expect.stringContaining(`code for Omar <Peña> is ${code}`),
    html: expect.stringContaining('Omar &lt;Peña&gt;'),
  });
});
