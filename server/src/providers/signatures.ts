import type { IncomingHttpHeaders } from 'node:http';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

/** Whether `secret` signed exactly this body within five minutes of real time. */
export function hasValidSignature(secret: string, rawBody: string, headers: IncomingHttpHeaders): boolean {
  const header = (name: string): string => String(headers[name] ?? '');
  try {
    new Webhook(secret).verify(
      rawBody,
      {
        'webhook-id': header('webhook-id'),
        'webhook-timestamp': header('webhook-timestamp'),
        'webhook-signature': header('webhook-signature'),
      },
      { jsonParse: false },
    );
    return true;
  } catch (error) {
    if (error instanceof WebhookVerificationError) return false;
    throw error;
  }
}
