import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { MAX_FILE_BYTES, tooLarge } from '../features/sheets/limits';
import type { Payroll } from '../features/payroll/feature';
import type { Actor } from '../features/payroll/tables';
import { Refusal } from '../refusal';
import { ADMIN_CSS, ADMIN_SCRIPT } from './assets';
import { goTo, type PageSettings } from './context';
import { enrollmentSheet } from './enrollmentSheet';
import { entryPages } from './entryPages';
import { fundingPage } from './fundingPage';
import { type Html, html } from './html';
import { importPages } from './importPages';
import { overviewPages } from './overviewPages';
import { notice, webPage } from './parts';
import { payrollPages } from './payrollPages';
import { rosterPages } from './rosterPages';
import { type AdministratorSignIn, SESSION_COOKIE, signInPages } from './signInPages';
import { reserveRoom } from './uploads';

interface AdminOptions {
  payroll: Payroll;
  signIn: AdministratorSignIn;
  settings: PageSettings;
  /** Logs a failure that is not the visitor's doing, and gives its status. */
  reportFailure(error: Error, route: string | undefined): number;
}

/** A reply is thenable, so awaiting one that was sent gives nothing. */
async function show(reply: FastifyReply, outcome: Promise<Html | FastifyReply> | Html): Promise<void> {
  const page = await outcome;
  if (!reply.sent && page) await reply.type('text/html; charset=utf-8').send(String(page));
}

interface Explanation {
  status: number;
  message: string;
}

function explain(error: FastifyError | Refusal, report: () => number): Explanation {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return tooLarge('That is too large');
  if (status === 403)
    return { status, message: 'This form has expired. Go back, reload the page and try again.' };
  if (status < 500) return { status, message: 'The form could not be read. Go back and try again.' };
  return {
    status: report(),
    message:
      'Something went wrong. If you were posting, go back and reload the review: it shows whether it was posted.',
  };
}

function showError(reply: FastifyReply, { status, message }: Explanation): Promise<void> {
  const body = html`<main class="narrow">
    <h1>That did not work</h1>
    ${notice('bad', message)}<a href="/admin">Go to the overview</a>
  </main>`;
  return show(reply.code(status), webPage('That did not work', body));
}

function routeOf(name: string): { method: string; url: string } {
  const [method = '', url = ''] = name.split(' ');
  return { method, url };
}

/** The employer's pages. Register it with the prefix `/admin`. */
export async function adminPages(
  app: FastifyInstance,
  { payroll, signIn, settings, reportFailure }: AdminOptions,
): Promise<void> {
  const cookieOptions = { path: '/admin', httpOnly: true, sameSite: 'lax', secure: settings.https } as const;
  await app.register(cookie, { secret: settings.secret, parseOptions: cookieOptions });
  await app.register(csrfProtection, {
    cookieKey: 'admin_csrf',
    cookieOpts: { ...cookieOptions, signed: true },
  });
  await app.register(formBody);
  app.setErrorHandler((error: FastifyError, request, reply) =>
    showError(
      reply,
      explain(error, () => reportFailure(error, request.routeOptions.url)),
    ),
  );
  app.setNotFoundHandler((_, reply) => showError(reply, new Refusal('NOT_FOUND', 'There is no such page.')));
  app.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' ? app.csrfProtection(request, reply, done) : done(),
  );

  app.get('/page.css', (_, reply) => reply.type('text/css; charset=utf-8').send(ADMIN_CSS));
  app.get('/page.js', (_, reply) => reply.type('text/javascript; charset=utf-8').send(ADMIN_SCRIPT));
  for (const [name, page] of Object.entries(signInPages(signIn))) {
    app.route({ ...routeOf(name), handler: (request, reply) => show(reply, page(request, reply)) });
  }

  await app.register(async (signedIn) => {
    signedIn.decorateRequest('administrator');
    // Before the body is read, so that only an administrator can make the server hold a file.
    signedIn.addHook('onRequest', async (request, reply) => {
      const token = request.cookies[SESSION_COOKIE];
      const actor = token && (await signIn.administratorOf(token));
      if (!actor) return goTo(reply, '/sign-in');
      request.setDecorator('administrator', actor);
      reserveRoom(payroll.files, actor.employerId, request, reply);
    });
    await signedIn.register(multipart, {
      attachFieldsToBody: 'keyValues',
      limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1000 },
      onFile: async (part) =>
        void Object.assign(part, { value: { fileName: part.filename, bytes: await part.toBuffer() } }),
    });

    for (const [name, page] of Object.entries({
      ...overviewPages,
      ...rosterPages,
      ...entryPages,
      ...enrollmentSheet,
      ...fundingPage,
      ...payrollPages,
      ...importPages,
    })) {
      signedIn.route({
        ...routeOf(name),
        async handler(request, reply) {
          const actor = request.getDecorator<Actor>('administrator');
          const { name: employerName } = await payroll.reports.employer(actor);
          const viewer = { email: actor.email, employerName, csrfToken: reply.generateCsrf() };
          await show(reply, page({ request, reply, actor, viewer, payroll, settings }));
        },
      });
    }
  });
}
