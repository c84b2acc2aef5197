import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { type Mail, type Mailer, MailRefused, ProviderError } from './types';

const CONNECT_TIMEOUT_MS = 10_000;
/** A mail server may take the mail at once, and say so only after it has scanned it. */
const REPLY_TIMEOUT_MS = 30_000;
const BUSY_PAUSE_MS = 500;
const TOO_BUSY = 421;
const MAX_WAITING = 5000;

interface PoolRules {
  connections: number;
  /** From being handed over to being taken, the wait for a connection included. */
  deadlineMs: number;
}

/** Two servers together stay within 50 connections. */
const URGENT: PoolRules = { connections: 20, deadlineMs: 300_000 };
/** Ends before the outbox would hand the same mail to another server. */
const ORDINARY: PoolRules = { connections: 5, deadlineMs: 55_000 };

interface SmtpSettings {
  /** `smtps://user:password@host`, or `smtp://…`, which upgrades to TLS where the server offers it. */
  url: string;
  from: string;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** The mail server's own words often quote the address, so only its codes are kept. */
function errorOf({ code = 'unknown cause', command = '', responseCode = 0 }: SmtpFailure): ProviderError {
  const message = `Mail server: sending failed (${responseCode ? `${code} ${responseCode}` : code})`;
  // A refusal of the sign-in or of the sender is the operator's to mend, and says nothing of this mail.
  const isForGood = responseCode >= 550 && ['RCPT TO', 'DATA'].includes(command);
  return isForGood ? new MailRefused(message) : new ProviderError(message);
}

function openPool({ url, from }: SmtpSettings, { connections, deadlineMs }: PoolRules): Required<Mailer> {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: connections,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });
  let waiting = 0;

  async function sendBefore(signal: AbortSignal, mail: Mail): Promise<void> {
    const { to, subject, text } = mail;
    try {
      // As an object the address is one recipient; as text it would be read as a list.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, signal });
    } catch (error) {
      const failure = error as SmtpFailure;
      if (failure.responseCode !== TOO_BUSY || signal.aborted) throw errorOf(failure);
      await sleep(BUSY_PAUSE_MS);
      await sendBefore(signal, mail);
    }
  }

  return {
    async send(mail) {
      if (waiting >= MAX_WAITING) throw new ProviderError('Mail server: too many mails are waiting');
      waiting += 1;
      await sendBefore(AbortSignal.timeout(deadlineMs), mail).finally(() => (waiting -= 1));
    },
    close: () => transport.close(),
  };
}

/** Urgent mail has connections of its own, and so never waits behind the rest. */
export function smtpMailer(settings: SmtpSettings): Required<Mailer> {
  const [urgent, ordinary] = [openPool(settings, URGENT), openPool(settings, ORDINARY)];
  return {
    send: (mail, options) => (options?.urgent ? urgent : ordinary).send(mail),
    close() {
      urgent.close();
      ordinary.close();
    },
  };
}
