import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { smtpMailer } from './smtpMailer';
import { ProviderError } from './types';

const mail = { to: 'ana@example.com', subject: 'Your code', text: 'Tu código es 12345678' };

async function mailServer(options: SMTPServerOptions = {}) {
  const received: { user: unknown; recipients: string[]; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth: ({ username, password }, _session, done) => done(null, { user: `${username}:${password}` }),
    async onData(stream, { user, envelope }, done) {
      received.push({
        user,
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      done();
    },
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  const url = `smtp://wallet:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return { received, mailer: smtpMailer({ url, from: 'Wallet <wallet@example.com>' }) };
}

it('signs in and delivers', async () => {
  const { mailer, received } = await mailServer();
  await mailer.send(mail);
  expect(received).toMatchObject([{ user: 'wallet:p@ss', recipients: [mail.to] }]);
  expect(received[0].source).toContain('From: Wallet <wallet@example.com>');
  expect(received[0].source).toContain('Tu c=C3=B3digo es 12345678');
});

it('keeps a line break in the subject from starting a header', async () => {
  const { mailer, received } = await mailServer();
  await mailer.send({ ...mail, subject: 'Paid\r\nBcc: other@example.com' });
  expect(received[0].recipients).toEqual([mail.to]);
  expect(received[0].source).not.toMatch(/^Bcc:/m);
});

it('reports a refusal without the address', async () => {
  const { mailer } = await mailServer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox for ${address}`)),
  });
  await expect(mailer.send(mail)).rejects.toStrictEqual(
    new ProviderError('Mail server: sending failed (EENVELOPE 550)'),
  );
});

it('gives up on a server that never greets', async () => {
  const { mailer } = await mailServer({ onConnect: () => undefined });
  await expect(mailer.send(mail)).rejects.toThrow('ETIMEDOUT');
});
