import type { AppConfig } from '@wallet/core/contract';
import type { GateRules } from '@wallet/core/gate';
import type { ProviderSettings } from './providers/types';

export interface ServerSettings {
  host: string;
  port: number;
  /** Keys the hashes of sign-in codes and signs the employer pages' cookies. */
  secret: string;
  providers: ProviderSettings;
  gate: GateRules;
  rateMaxAgeSeconds: number;
  operator: AppConfig['operator'];
  regulators: AppConfig['regulators'];
  /** How many proxies stand in front of the server and add to `X-Forwarded-For`. */
  proxyHops: number;
  /** Whether browsers reach the server over HTTPS, so that cookies can demand it. */
  https: boolean;
  /** Where people open the web app, for links in mail. Without it, mail has none. */
  appUrl?: string | undefined;
  /** The app's web build, served at `/app`. */
  webAppDir?: string | undefined;
  /** Past this many, a request gets 503 at once. */
  maxRequestsInFlight?: number | undefined;
}

export const DEFAULT_RULES = {
  gate: { licensedStates: ['IL'], prohibitedCountries: ['CU', 'IR', 'KP'] },
  rateMaxAgeSeconds: 120,
  regulators: [
    {
      name: 'Illinois Department of Financial and Professional Regulation',
      contact: '1-888-473-4858, idfpr.illinois.gov',
    },
    { name: 'Consumer Financial Protection Bureau', contact: '1-855-411-2372, consumerfinance.gov' },
  ],
} satisfies Partial<ServerSettings>;
