import type { AmountDue, Biller } from '@wallet/core/contract';
import type { CardSecrets, IssuedCard, PartnerUser, PayoutOrder, PayoutState } from './protocol';

/** A timeout, an error status or a reply that does not fit the protocol. It says nothing about the outcome. */
export class ProviderError extends Error {}

/** The provider has asked to be left alone, or has all the calls that it may have. Nothing was done. */
export class ProviderBusy extends ProviderError {
  constructor(
    message: string,
    readonly retryAfterMs: number,
  ) {
    super(message);
  }
}

/** The mail server will never take this mail, so trying again is no use. */
export class MailRefused extends ProviderError {}

export interface ProviderAccess {
  url: string;
  apiKey: string;
  /** `bearer` (the default), `token`, `header:NAME` or `query:NAME`. */
  keyIn?: string | undefined;
}

export interface NotifyingProviderAccess extends ProviderAccess {
  /** The Standard Webhooks secret that signs the provider's calls to the server. */
  signingSecret: string;
}

export interface ProviderSettings {
  rates: ProviderAccess;
  billers: NotifyingProviderAccess;
  partner: NotifyingProviderAccess;
  issuer: NotifyingProviderAccess;
}

export interface RateFeed {
  stampedAt: Date;
  /** Each rate exactly as the feed wrote it, unchecked. The base is there too, as "1". */
  perBase: Record<string, string>;
}

export interface RateSource {
  fetchRates(): Promise<RateFeed>;
}

export interface PayoutNetwork {
  /** Safe to repeat: a known reference gives its present state and pays nothing more. */
  submit(order: PayoutOrder): Promise<PayoutState>;
  /** Undefined if the network has never seen the reference. */
  poll(reference: string): Promise<PayoutState | undefined>;
  /** Cancels a pending or unseen reference for good; any other gives its present state. */
  cancel(reference: string): Promise<PayoutState>;
}

export interface BillerNetwork extends PayoutNetwork {
  /** An entry that does not fit the protocol is left out, and named to `onLeftOut`. */
  catalog(onLeftOut?: (entry: { position: number; id?: string | undefined }) => void): Promise<Biller[]>;
  /** Undefined if the network does not know. */
  amountDue(billerId: string, accountNumber: string): Promise<AmountDue | undefined>;
}

export interface PartnerWallet extends PayoutNetwork {
  findUser(phone: string): Promise<PartnerUser | undefined>;
}

export interface CardIssuer {
  /** Safe to repeat: a holder's first card is always the same. */
  linkCard(holderId: string): Promise<IssuedCard>;
  revealCard(issuerRef: string): Promise<CardSecrets>;
  closeCard(issuerRef: string): Promise<void>;
  /** Safe to repeat: one `replacementId` gives one card. */
  replaceCard(issuerRef: string, replacementId: string): Promise<IssuedCard>;
}

export interface Providers {
  rates: RateSource;
  billers: BillerNetwork;
  partner: PartnerWallet;
  issuer: CardIssuer;
  close(): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail, options?: { urgent: boolean }): Promise<void>;
  close?(): void;
}
