import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fakeServer } from '../../testing/fakeServer';
import { CONFIG } from '../../testing/records';
import { press, renderApp } from '../../testing/renderApp';

const aCase = (changes) => ({
  id: 'case-1',
  reference: 'C4SE-0001',
  answerBy: '2027-01-22',
  createdAt: '2027-01-08T12:00:00Z',
  ...changes,
});

it("shows the server's figures, its privacy link and its replies", async () => {
  const terms = {
    spreadPercent: 2,
    xborderFeeMinor: 450,
    minimumSendMinor: 100,
    dailyCapMinor: { p2p: 70000, xborder: 80000 },
  };
  const operator = { ...CONFIG.operator, privacyUrl: 'https://wallet.test/privacy' };
  const answered = aCase({ status: 'closed', reason: 'notMine', reply: 'We credited it.' });
  fakeServer({ 'GET /config': { ...CONFIG, operator, terms }, 'GET /cases': { items: [answered] } });
  await renderApp('Help');
  for (const text of ['2% spread', 'USD 4.50', 'USD 700.00', 'We credited it.'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Privacy policy');
  expect(open).toHaveBeenCalledWith(operator.privacyUrl);
});

it('asks once to close the wallet, after a question', async () => {
  const items = [];
  const server = fakeServer({
    'GET /cases': () => ({ items }),
    'POST /cases': () => (items[0] = aCase({ status: 'open', reason: 'closeWallet' })),
  });
  await renderApp('Help');
  await press('Close my wallet');
  expect(server.sent('POST /cases')).toEqual([]);
  await press('Ask to close');
  expect(await screen.findByText('You have asked us to close your wallet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close my wallet' })).not.toBeOnTheScreen();
});
