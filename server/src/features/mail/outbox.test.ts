import { eventually, Scene } from '@wallet/testkit/vitest';
import { expect, test, vi } from 'vitest';
import { MailRefused, ProviderError } from '../../providers/types';
import { queueMailIn } from './outbox';

const scene = new Scene();

test('mail that is refused for good is given up and counted, and other failures are tried again', async () => {
  vi.spyOn(scene.services.context.mailer, 'send').mockImplementation(({ to }) =>
    Promise.reject(to === 'gone@example.com' ? new MailRefused('550') : new ProviderError('451')),
  );
  await queueMailIn(
    scene.db,
    ['gone@example.com', 'full@example.com'].map((to) => ({ to, subject: 'Wages', text: 'They arrived' })),
  );
  await eventually(async () =>
    expect(await scene.db.query('select recipient, attempts from outgoing_mail')).toEqual([
      { recipient: 'full@example.com', attempts: 1 },
    ]),
  );
  expect(await scene.sandbox.server.metrics.registry.metrics()).toContain('wallet_mail_given_up 1');
});
