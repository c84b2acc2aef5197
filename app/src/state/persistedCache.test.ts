import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistCache } from './persistedCache';
import { createQueryCache } from './queryCache';

const saved = () => AsyncStorage.getItem('wallet.cache.user-ana');
let cache, setBalance;

beforeEach(async () => {
  jest.useFakeTimers();
  const queries = createQueryCache();
  setBalance = (balanceMinor) => queries.setQueryData(['GET /accounts', {}], { balanceMinor });
  cache = persistCache(queries, 'user-ana');
  await cache.restored;
});

afterEach(() => jest.useRealTimers());

it("keeps saving after the phone's clock is set back", async () => {
  setBalance(73519);
  await jest.advanceTimersByTimeAsync(1_000);
  jest.setSystemTime(Date.now() - 3_600_000);
  setBalance(61204);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await saved()).toContain('"balanceMinor":61204');
});

it('saves nothing once it is stopped', async () => {
  setBalance(73519);
  cache.stop();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await saved()).toBeNull();
});
