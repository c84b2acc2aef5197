import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Mail, Mailer } from '@wallet/server/providers';
import { SMTPServer } from 'smtp-server';

function readMail(to: string, source: string): Mail {
  const [head = '', ...body] = source.split('\r\n\r\n');
  const encoded = body.join('\r\n\r\n');
  const decoded = /^Content-Transfer-Encoding: quoted-printable/im.test(head)
    ? decodeURIComponent(encoded.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'))
    : encoded;
  return { to, subject: /^Subject: (.*)/m.exec(head)?.[1] ?? '', text: decoded };
}

/** An SMTP server on loopback that hands each mail on, such as to the stand-in's mailbox. */
export async function startSmtp(mailbox: Mailer): Promise<{ url: string; close(): Promise<void> }> {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onData: (stream, { envelope }, done) =>
      void text(stream)
        .then((source) => mailbox.send(readMail(envelope.rcptTo[0]?.address ?? '', source)))
        .then(() => done(), done),
  });
  // A client that is killed resets its connection.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
