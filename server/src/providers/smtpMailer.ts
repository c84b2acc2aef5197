import { createTransport } from 'nodemailer';
import { type Mailer, ProviderError } from './types';

const STEP_TIMEOUT_MS = 5_000;

/** `url` is `smtps://user:password@host`, or `smtp://…`, which upgrades to TLS where the server offers it. */
export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      try {
        // As an object the address is one recipient; as text it would be read as a list.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        // The mail server's own words often quote the address.
        const { code = 'unknown cause', responseCode } = error as { code?: string; responseCode?: number };
        throw new ProviderError(`Mail server: sending failed (${[code, responseCode].join(' ').trim()})`);
      }
    },
  };
}
