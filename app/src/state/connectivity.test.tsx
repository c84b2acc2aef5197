import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { fakeServer } from '../testing/fakeServer';
import { phone } from '../testing/phone';
import { CONFIG } from '../testing/records';
import { renderApp } from '../testing/renderApp';

const BANNER = /^Offline · Balances as of .*\d\d:\d\d$/;
const backOnline = () => waitFor(() => expect(screen.queryByText(BANNER)).not.toBeOnTheScreen());

it("never runs NetInfo's probe of an outside host", async () => {
  fakeServer();
  await renderApp();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it('stops saying offline once a request succeeds, whatever the phone claims', async () => {
  const server = fakeServer();
  await renderApp();
  let answerProbe;
  const slowConfig = new Promise((resolve) => (answerProbe = resolve));
  server.replies['GET /config'] = () => slowConfig;
  await phone.reportNetwork(false);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();

  await phone.setAppState('active');
  await backOnline();
  answerProbe(CONFIG);
});

it('goes offline when the server cannot be reached, keeps the balances, and recovers by itself', async () => {
  const server = fakeServer();
  await renderApp();
  server.reachable = false;
  await server.emit('disconnect', 'transport close');
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByTestId('balance:USD')).toHaveTextContent(/USD 460\.00/);

  server.reachable = true;
  await backOnline();
});
