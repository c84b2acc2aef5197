import type { ProviderAccess } from './types';

/** Where a provider wants its key. Rate feeds differ; the wallet's own protocols all take a bearer token. */
export const KEY_PLACE = /^(bearer|token|(header|query):[\w-]{1,64})$/;

/** The address to call and the headers that go with it, with the key in exactly one of them. */
export function withKey({ url, apiKey, keyIn = 'bearer' }: ProviderAccess): {
  address: URL;
  headers: Record<string, string>;
} {
  const address = new URL(url);
  const [place, name = ''] = keyIn.split(':');
  if (place === 'header') return { address, headers: { [name]: apiKey } };
  if (place !== 'query')
    return { address, headers: { authorization: `${place === 'token' ? 'Token' : 'Bearer'} ${apiKey}` } };
  address.searchParams.set(name, apiKey);
  return { address, headers: {} };
}
