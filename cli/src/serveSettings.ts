import { appConfig } from '@wallet/core/contract';
import { US_STATES } from '@wallet/core/gate';
import { readEmail } from '@wallet/core/identifiers';
import { isKnownCountry } from '@wallet/core/phone';
import { SANDBOX_SECRETS } from '@wallet/sandbox/secrets';
import { DEFAULT_RULES, type ServerSettings } from '@wallet/server/basics';
import { KEY_PLACE, type NotifyingProviderAccess } from '@wallet/server/providers';
import { z } from 'zod';
import { packagePath } from './packagePath';
import { port, postgresUrl, readEnvironment, unlessMissing, wholeNumber } from './environment';

export interface ServeSettings {
  server: ServerSettings;
  databaseUrl: string;
  asked: { processes: number | undefined; connections: number | undefined };
  mail: { url: string; from: string };
  metrics: { host: string; port: number };
  logLevel: string;
  drainSeconds: number;
}

const isLoopback = ({ hostname }: URL): boolean => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

function address(protocol: RegExp, problem: string, isEncrypted: (url: URL) => boolean): z.ZodURL {
  return z
    .url({ protocol, abort: true, error: unlessMissing(problem) })
    .refine((text) => isEncrypted(new URL(text)) || isLoopback(new URL(text)), problem);
}

const providerUrl = address(
  /^https?$/,
  'must be an https:// address, or http:// on loopback',
  (url) => url.protocol === 'https:',
);
// A sign-in code is all that guards a wallet, so it never crosses a network in the clear.
const smtpUrl = address(
  /^smtps?$/,
  'must be an smtps:// address, or smtp:// on loopback or with ?requireTLS=true',
  (url) => url.protocol === 'smtps:' || url.searchParams.get('requireTLS') === 'true',
);

const secret = z
  .string()
  .trim()
  .refine((text) => !Object.values<string>(SANDBOX_SECRETS).includes(text), {
    error: "is one of the sandbox's secrets, which are public",
    abort: true,
  });
const apiKey = secret.regex(/^[\x21-\x7e]+$/, 'must be ASCII with no spaces');
const signingSecret = secret.refine(
  (text) => /^whsec_.{32,}$/.test(text) && z.base64().safeParse(text.slice('whsec_'.length)).success,
  'must be whsec_ and at least 24 bytes in base64',
);

function codes(what: string, isKnown: (code: string) => boolean): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => (text === 'none' ? [] : text.split(',').map((code) => code.trim().toUpperCase())))
    .refine((list) => list.every(isKnown), `must be two-letter ${what} codes with commas between, or none`);
}

const regulators = z.string().transform((text, context) => {
  try {
    return appConfig.shape.regulators.min(1).parse(JSON.parse(text));
  } catch {
    context.addIssue('must be JSON such as [{"name": "…", "contact": "…"}]');
    return z.NEVER;
  }
});

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' });
const yesOrNo = z.stringbool({ error: 'must be true or false' });

const serveEnvironment = z
  .object({
    DATABASE_URL: postgresUrl,
    SERVER_SECRET: secret.min(32, 'must have at least 32 characters'),
    SMTP_URL: smtpUrl,
    MAIL_FROM: z
      .string()
      .refine((text) => readEmail(text.replace(/^.*<(.*)>$/, '$1')), 'must be an address, or Name <address>'),
    OPERATOR_NAME: z.string(),
    OPERATOR_CONTACT: z.string(),
    PRIVACY_URL: webAddress.optional(),
    APP_URL: webAddress.optional(),
    FUNDING_INSTRUCTIONS: z.string().optional(),
    RATES_URL: providerUrl,
    RATES_API_KEY: apiKey,
    RATES_KEY_IN: z.string().regex(KEY_PLACE, 'must be bearer, token, header:NAME or query:NAME').optional(),
    BILLERS_URL: providerUrl,
    BILLERS_API_KEY: apiKey,
    BILLERS_SIGNING_SECRET: signingSecret,
    PARTNER_NAME: z.string().optional(),
    PARTNER_URL: providerUrl,
    PARTNER_API_KEY: apiKey,
    PARTNER_SIGNING_SECRET: signingSecret,
    ISSUER_URL: providerUrl,
    ISSUER_API_KEY: apiKey,
    ISSUER_SIGNING_SECRET: signingSecret,

    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(4000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: port.default(9464),
    PROCESSES: wholeNumber(1, 64).optional(),
    DATABASE_CONNECTIONS: wholeNumber(12, 2000).optional(),
    PROXY_HOPS: wholeNumber(0, 10).optional(),
    HTTPS: yesOrNo.default(true),
    WEB_APP: yesOrNo.default(false),
    LICENSED_STATES: codes('state', (code) => US_STATES.includes(code)).default(
      DEFAULT_RULES.gate.licensedStates,
    ),
    PROHIBITED_COUNTRIES: codes('country', isKnownCountry).default(DEFAULT_RULES.gate.prohibitedCountries),
    RATE_MAX_AGE_SECONDS: wholeNumber(1, 86_400).default(DEFAULT_RULES.rates.maxAgeSeconds),
    RATE_REUSE_SECONDS: wholeNumber(1, 60).default(DEFAULT_RULES.rates.reuseSeconds),
    RATE_MAX_MOVE_PERCENT: wholeNumber(1, 100).default(DEFAULT_RULES.rates.maxMovePercent),
    RATE_PLAN_POLL_SECONDS: wholeNumber(1, 30).default(DEFAULT_RULES.rates.planPollSeconds),
    REGULATORS: regulators.default(DEFAULT_RULES.regulators),
    MAX_REQUESTS_IN_FLIGHT: wholeNumber(1, 100_000).optional(),
    DRAIN_SECONDS: wholeNumber(0, 300).default(5),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
  })
  // A server speaks no TLS, so HTTPS means a proxy, and only its operator knows how many.
  .refine((env) => env.PROXY_HOPS !== undefined || env.HTTPS === false, {
    path: ['PROXY_HOPS'],
    error: 'is missing: say how many proxies add to X-Forwarded-For, which is usually 1',
    when: () => true,
  });

export function readServeSettings(environment: NodeJS.ProcessEnv): ServeSettings {
  const env = readEnvironment(serveEnvironment, environment);
  const notifying = (name: 'BILLERS' | 'PARTNER' | 'ISSUER'): NotifyingProviderAccess => ({
    url: env[`${name}_URL`],
    apiKey: env[`${name}_API_KEY`],
    signingSecret: env[`${name}_SIGNING_SECRET`],
  });
  return {
    databaseUrl: env.DATABASE_URL,
    asked: { processes: env.PROCESSES, connections: env.DATABASE_CONNECTIONS },
    mail: { url: env.SMTP_URL, from: env.MAIL_FROM },
    metrics: { host: env.METRICS_HOST, port: env.METRICS_PORT },
    logLevel: env.LOG_LEVEL,
    drainSeconds: env.DRAIN_SECONDS,
    server: {
      host: env.HOST,
      port: env.PORT,
      secret: env.SERVER_SECRET,
      providers: {
        rates: { url: env.RATES_URL, apiKey: env.RATES_API_KEY, keyIn: env.RATES_KEY_IN },
        billers: notifying('BILLERS'),
        partner: notifying('PARTNER'),
        issuer: notifying('ISSUER'),
      },
      gate: { licensedStates: env.LICENSED_STATES, prohibitedCountries: env.PROHIBITED_COUNTRIES },
      rates: {
        ...DEFAULT_RULES.rates,
        maxAgeSeconds: env.RATE_MAX_AGE_SECONDS,
        reuseSeconds: env.RATE_REUSE_SECONDS,
        maxMovePercent: env.RATE_MAX_MOVE_PERCENT,
        planPollSeconds: env.RATE_PLAN_POLL_SECONDS,
      },
      partnerName: env.PARTNER_NAME,
      fundingInstructions: env.FUNDING_INSTRUCTIONS,
      appUrl: env.APP_URL,
      operator: { name: env.OPERATOR_NAME, contact: env.OPERATOR_CONTACT, privacyUrl: env.PRIVACY_URL },
      regulators: env.REGULATORS,
      proxyHops: env.PROXY_HOPS ?? 0,
      https: env.HTTPS,
      webAppDir: env.WEB_APP ? packagePath('dist/web') : undefined,
      maxRequestsInFlight: env.MAX_REQUESTS_IN_FLIGHT,
    },
  };
}
