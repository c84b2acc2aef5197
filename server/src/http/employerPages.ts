import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { adminPages } from '../employerPages/adminPages';
import type { AdministratorSignIn } from '../employerPages/signInPages';
import type { Services } from '../features/services';
import { Refusal } from '../refusal';
import { refusalFor } from './errors';

function signedOut(error: unknown): undefined {
  if (error instanceof Refusal && error.code === 'UNAUTHORIZED') return undefined;
  throw error;
}

/** Serves the employer's pages at `/admin`, on the same sign-in as the API. */
export async function employerPages(
  scope: FastifyInstance,
  { services }: { services: Services },
): Promise<void> {
  const {
    auth: { sessions },
    payroll,
  } = services;
  const { settings, log } = services.context;
  const signIn: AdministratorSignIn = {
    requestCode: (email, ip) => services.auth.signIn.sendCode('administrator', { email }, ip),
    verifyCode: async (email, code, ip) =>
      (await services.auth.signIn.verifyAdministrator({ email, code }, ip)).token,
    administratorOf: (token) =>
      sessions.administrator(token).then(({ administrator }) => administrator, signedOut),
    signOut: (token) => sessions.administrator(token).then((caller) => sessions.end(caller), signedOut),
  };
  await scope.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: settings.https ? [] : null } },
    strictTransportSecurity: settings.https,
  });
  await scope.register(adminPages, {
    prefix: '/admin',
    payroll,
    settings,
    signIn,
    reportFailure: (error, route) => refusalFor(error, log, route).status,
  });
}
