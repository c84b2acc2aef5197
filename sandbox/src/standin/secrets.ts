function signingSecret(phrase: string): string {
  return `whsec_${Buffer.from(phrase).toString('base64')}`;
}

/** Public by design: they guard nothing but the stand-in, and a real deployment refuses them. */
export const SANDBOX_SECRETS = {
  serverSecret: 'sandbox-server-secret-for-codes-and-cookies',
  ratesApiKey: 'sandbox-rates-key',
  billersApiKey: 'sandbox-billers-key',
  partnerApiKey: 'sandbox-partner-key',
  issuerApiKey: 'sandbox-issuer-key',
  mailApiKey: 'sandbox-mail-key',
  billersSigningSecret: signingSecret('sandbox billers signing secret'),
  partnerSigningSecret: signingSecret('sandbox partner signing secret'),
  issuerSigningSecret: signingSecret('sandbox issuer signing secret'),
} as const;

export type Secrets = Record<keyof typeof SANDBOX_SECRETS, string>;
