import { CATALOG } from '@wallet/sandbox/standIn';
import { localServer, replyWith } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { billerNetwork } from './payoutNetworks';
import { ProviderClient } from './providerClient';
import { ProviderBusy } from './types';

async function networkThat(answer) {
  const { url, received } = await localServer(answer);
  const client = new ProviderClient('Billers', { url, apiKey: 'key' });
  onTestFinished(() => client.close());
  return { ...billerNetwork(client), received };
}

test('a biller that does not fit is left out and named, and the others stay', async () => {
  const [first, second, third] = CATALOG;
  const items = [first, { ...second, accountPattern: '(' }, null, first, { ...second, minMinor: 1e9 }, third];
  const onLeftOut = vi.fn();
  expect(await (await networkThat(replyWith({ items }))).catalog(onLeftOut)).toEqual([first, third]);
  expect(onLeftOut.mock.calls.flat()).toEqual([
    { position: 1, id: second.id },
    { position: 2 },
    { position: 3, id: first.id },
    { position: 4, id: second.id },
  ]);
});

test.each([
  [429, '60', 60_000],
  [503, '60', 60_000],
  [429, 'Mon, 04 Jan 2027 18:02:00 GMT', 120_000],
  [429, 'soon', 1_000],
  [429, '999999', 3_600_000],
])('after a %i with Retry-After: %s, no call is made for %i ms', async (status, retryAfter, restMs) => {
  vi.useFakeTimers({ toFake: ['Date', 'performance'], now: new Date('2027-01-04T18:00:00Z') });
  onTestFinished(() => void vi.useRealTimers());
  const network = await networkThat((response) =>
    response.writeHead(status, { 'retry-after': retryAfter }).end(),
  );
  await expect(network.poll('a')).rejects.toMatchObject({ retryAfterMs: restMs });
  vi.advanceTimersByTime(restMs - 1);
  await expect(network.amountDue('mx-cfe', '1')).rejects.toThrow(ProviderBusy);
  expect(network.received).toHaveLength(1);
  vi.advanceTimersByTime(1);
  await expect(network.poll('a')).rejects.toThrow(ProviderBusy);
  expect(network.received).toHaveLength(2);
});
