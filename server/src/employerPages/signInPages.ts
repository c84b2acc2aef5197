import * as contractField from '@wallet/core/contract/fields';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@wallet/core/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Actor } from '../features/payroll/tables';
import { goTo, orRetry, readInput, type Retry } from './context';
import { type Html, html } from './html';
import { field, notice, postForm, submit, webPage } from './parts';

export const SESSION_COOKIE = 'admin_session';

export interface AdministratorSignIn {
  requestCode(email: string, networkAddress: string): Promise<unknown>;
  /** Gives a session's token. */
  verifyCode(email: string, code: string, networkAddress: string): Promise<string>;
  administratorOf(token: string): Promise<Actor | undefined>;
  signOut(token: string): Promise<unknown>;
}

type OpenPages = Record<
  `${'GET' | 'POST'} /${string}`,
  (request: FastifyRequest, reply: FastifyReply) => Promise<Html | FastifyReply>
>;

const emailForm = z.object({ email: contractField.email });
const codeForm = emailForm.extend({ code: contractField.text(32) });

function signInPage(reply: FastifyReply, action: string, content: Html, error?: string): Html {
  return webPage(
    'Sign in',
    html`<main class="narrow">
      <h1>Payroll Wallet for employers</h1>
      ${notice('bad', error)}
      <section class="card">${postForm(reply.generateCsrf(), action, content)}</section>
    </main>`,
  );
}

function emailPage(reply: FastifyReply, retry?: Retry): Html {
  const content = html`<p class="dim">Sign in to keep your roster and post payroll. We send you a code.</p>
    ${field('E-mail', 'email', retry?.values.email, html`type="email" autocomplete="email" required autofocus`)}
    ${submit('Send code', 'Sending')}`;
  return signInPage(reply, '/admin/sign-in', content, retry?.message);
}

function codePage(reply: FastifyReply, email: string | undefined, error?: string): Html {
  const content = html`<p class="dim">
      If ${email} belongs to an administrator, we sent it a code of ${SIGN_IN_CODE_DIGITS} digits. It works
      for ${SIGN_IN_CODE_MINUTES} minutes.
    </p>
    <input type="hidden" name="email" value="${email}" />
    ${field('Code', 'code', '', html`inputmode="numeric" autocomplete="one-time-code" required autofocus`)}
    ${submit('Sign in', 'Signing in')}
    <a href="/admin/sign-in">Ask for a new code</a>`;
  return signInPage(reply, '/admin/sign-in/code', content, error);
}

export function signInPages(signIn: AdministratorSignIn): OpenPages {
  return {
    'GET /sign-in': async (_, reply) => emailPage(reply),

    'POST /sign-in': (request, reply) =>
      orRetry(
        { request, reply },
        'email',
        (retry) => emailPage(reply, retry),
        async () => {
          const { email } = readInput(emailForm, request.body);
          await signIn.requestCode(email, request.ip);
          return codePage(reply, email);
        },
      ),

    'POST /sign-in/code': (request, reply) =>
      orRetry(
        { request, reply },
        'code',
        ({ values, message }) => codePage(reply, values.email, message),
        async () => {
          const { email, code } = readInput(codeForm, request.body);
          return goTo(reply.setCookie(SESSION_COOKIE, await signIn.verifyCode(email, code, request.ip)), '');
        },
      ),

    async 'POST /sign-out'(request, reply) {
      const token = request.cookies[SESSION_COOKIE];
      if (token) await signIn.signOut(token);
      return goTo(reply.clearCookie(SESSION_COOKIE), '/sign-in');
    },
  };
}
