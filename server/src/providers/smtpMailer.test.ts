import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { atOnce } from '@wallet/testkit';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { smtpMailer } from './smtpMailer';
import { MailRefused, ProviderError } from './types';

const mail = { to: 'ana@example.com', subject: 'Your code', text: 'Tu código es 12345678' };

async function mailServer(options: SMTPServerOptions = {}, query = '') {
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
  const url = `smtp://wallet:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}${query}`;
  const mailer = smtpMailer({ url, from: 'Wallet <wallet@example.com>' });
  onTestFinished(() => mailer.close());
  return { received, mailer };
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

const refuseWith = (responseCode) => (_given, _session, done) =>
  done(Object.assign(new Error(`No mailbox for ${mail.to}`), { responseCode }));

it.each([
  ['onRcptTo', 550, MailRefused],
  ['onRcptTo', 451, ProviderError],
  ['onMailFrom', 550, ProviderError],
])('tells a final refusal from one that may pass, without the address: %s %i', async (step, code, Kind) => {
  const { mailer } = await mailServer({ [step]: refuseWith(code) });
  await expect(mailer.send(mail)).rejects.toStrictEqual(
    new Kind(`Mail server: sending failed (EENVELOPE ${code})`),
  );
});

it.each([
  [500, 50],
  [10, 2],
])('delivers %i codes at once to a server that takes %i connections', async (codes, maxClients) => {
  const { mailer, received } = await mailServer({ maxClients });
  await atOnce(codes, () => mailer.send(mail, { urgent: true }));
  expect(received).toHaveLength(codes);
});

it('sends a code while other mail is stuck', async () => {
  let free;
  const freed = new Promise((resolve) => (free = resolve));
  const { mailer } = await mailServer({
    onRcptTo: ({ address }, _session, done) => (address === mail.to ? done() : void freed.then(() => done())),
  });
  const stuck = atOnce(30, () => mailer.send({ ...mail, to: 'slow@example.com' }));
  await expect(mailer.send(mail, { urgent: true })).resolves.toBeUndefined();
  free();
  await stuck;
});

it('gives up on a server that never greets', async () => {
  const { mailer } = await mailServer({ onConnect: () => undefined }, '?greetingTimeout=100');
  await expect(mailer.send(mail)).rejects.toThrow('ETIMEDOUT');
});
