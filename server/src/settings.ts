import type { AppConfig } from '@wallet/core/contract';
import type { GateRules } from '@wallet/core/gate';
import type { ProviderSettings } from './providers/types';

interface RateRules {
  /** How old the feed's stamp may be. */
  maxAgeSeconds: number;
  /** How long one fetch serves new quotes. */
  reuseSeconds: number;
  /** A rate further than this from its reference counts as down. */
  maxMovePercent: number;
  /** How often rates are fetched while a plan waits for one. */
  planPollSeconds: number;
  /** How long the total of a user's balances waits for a slow feed. */
  totalWaitMs: number;
}

export interface ServerSettings {
  host: string;
  port: number;
  /** Keys the hashes of sign-in codes and signs the employer pages' cookies. */
  secret: string;
  providers: ProviderSettings;
  gate: GateRules;
  rates: RateRules;
  /** The app that people in Mexico receive money in. */
  partnerName?: string | undefined;
  operator: AppConfig['operator'];
  regulators: AppConfig['regulators'];
  /** How many proxies stand in front of the server and add to `X-Forwarded-For`. */
  proxyHops: number;
  /** Whether browsers reach the server over HTTPS, so that cookies can demand it. */
  https: boolean;
  /** Where people open the web app, for links in mail. Without it, mail has none. */
  appUrl?: string | undefined;
  /** Where employers send funding, as their Funding page says it. */
  fundingInstructions?: string | undefined;
  /** The app's web build, served at `/app`. */
  webAppDir?: string | undefined;
  /** Past this many, a request gets 503 at once. */
  maxRequestsInFlight?: number | undefined;
  /** Set if another process holds the sockets. Gives its port on loopback, while it has one. */
  socketsAt?: (() => number | undefined) | undefined;
}

export const DEFAULT_RULES = {
  gate: { licensedStates: ['IL'], prohibitedCountries: ['CU', 'IR', 'KP'] },
  rates: { maxAgeSeconds: 120, reuseSeconds: 1, maxMovePercent: 10, planPollSeconds: 20, totalWaitMs: 300 },
  regulators: [
    {
      name: 'Illinois Department of Financial and Professional Regulation',
      contact: '1-888-473-4858, idfpr.illinois.gov',
    },
    { name: 'Consumer Financial Protection Bureau', contact: '1-855-411-2372, consumerfinance.gov' },
  ],
} satisfies Partial<ServerSettings>;
