import { SANDBOX_SECRETS } from '@wallet/sandbox/secrets';
import { freshSecrets, serveEnvironment } from '@wallet/testkit';
import { expect, test } from 'vitest';
import { readServeSettings } from './serveSettings';

const provider = {
  url: 'https://provider.example/v1',
  apiKey: 'key',
  signingSecret: freshSecrets().serverSecret,
};
const valid = serveEnvironment({
  databaseUrl: 'postgres://wallet:password@db.example/wallet',
  providers: { rates: provider, billers: provider, partner: provider, issuer: provider },
  secret: freshSecrets().serverSecret,
  smtpUrl: 'smtps://wallet:password@mail.example',
  env: { PORT: undefined, METRICS_PORT: undefined, HTTPS: '', PROXY_HOPS: '1' },
});

test('defaults to loopback, HTTPS, no web app and the Illinois licence', () => {
  expect(readServeSettings(valid)).toMatchObject({
    metrics: { host: '127.0.0.1', port: 9464 },
    server: {
      host: '127.0.0.1',
      https: true,
      webAppDir: undefined,
      rates: { maxAgeSeconds: 120, reuseSeconds: 1, maxMovePercent: 10 },
      gate: { licensedStates: ['IL'], prohibitedCountries: ['CU', 'IR', 'KP'] },
    },
  });
});

test('behind HTTPS, the number of proxies must be given, and is asked for along with the other settings', () => {
  const hopsWith = (env) => () => readServeSettings({ ...valid, ...env }).server.proxyHops;
  expect(hopsWith({ PROXY_HOPS: '', SMTP_URL: '' })).toThrow(/SMTP_URL is missing.*PROXY_HOPS is missing/s);
  expect(hopsWith({ PROXY_HOPS: '0' })()).toBe(0);
  expect(hopsWith({ PROXY_HOPS: '', HTTPS: 'false' })()).toBe(0);
});

test('reads lists and contacts', () => {
  const regulators = [{ name: 'Texas Department of Banking', contact: 'dob.texas.gov' }];
  const { server } = readServeSettings({
    ...valid,
    LICENSED_STATES: 'il, tx',
    PROHIBITED_COUNTRIES: 'none',
    REGULATORS: JSON.stringify(regulators),
    SMTP_URL: 'smtp://mail.example:587?requireTLS=true',
  });
  expect(server).toMatchObject({
    regulators,
    gate: { licensedStates: ['IL', 'TX'], prohibitedCountries: [] },
  });
});

test('names every problem at once, and quotes no value', () => {
  const wrong = {
    DATABASE_URL: 'mysql://wallet:hunter2@db.example/wallet',
    SERVER_SECRET: 'hunter2',
    SMTP_URL: 'smtp://wallet:hunter2@mail.example',
    MAIL_FROM: 'hunter2',
    OPERATOR_NAME: ' ',
    RATES_URL: 'http://rates.example/?key=hunter2',
    BILLERS_URL: 'hunter2',
    PARTNER_API_KEY: 'hunter2\nx',
    ISSUER_SIGNING_SECRET: 'whsec_hunter2',
    PORT: '65536',
    PROXY_HOPS: '-1',
    HTTPS: 'hunter2',
    LICENSED_STATES: 'IL,Texas',
    PROHIBITED_COUNTRIES: 'XX',
    RATE_MAX_AGE_SECONDS: '1.5',
    REGULATORS: '[hunter2',
    LOG_LEVEL: 'hunter2',
  };
  const read = () => readServeSettings({ ...valid, ...wrong });
  for (const name of Object.keys(wrong))
    expect(read).toThrow(new RegExp(`^  ${name} (must|is missing)`, 'm'));
  expect(read).not.toThrow('hunter2');
});

test.each(Object.keys(valid).filter((name) => /SECRET|KEY/.test(name) && name !== 'RATES_SIGNING_SECRET'))(
  "refuses any of the sandbox's secrets as %s",
  (name) => {
    for (const secret of Object.values(SANDBOX_SECRETS))
      expect(() => readServeSettings({ ...valid, [name]: secret })).toThrow(
        `${name} is one of the sandbox's`,
      );
  },
);
