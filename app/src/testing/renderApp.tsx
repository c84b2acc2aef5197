import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { TransactionsCard } from '../components/TransactionsCard';
import { navigationRef } from '../navigation/AppNavigator';
import { saveSession } from '../state/savedSession';

/** Starts the whole app on whatever the phone has stored. Call it again, after `screen.unmount()`, for a restart. */
export async function startApp() {
  render(<App />);
  await act(async () => undefined);
}

/** Starts the app signed in, and goes to a route if one is given. Call `fakeServer` first. */
export async function renderApp(route?, params?) {
  await saveSession({ token: 'token-ana', userId: 'user-ana', enrolled: true });
  await startApp();
  await screen.findByTestId('balance:USD');
  // Home's lower cards come a frame later, and their requests must not fall into the test's own steps.
  await waitFor(() => screen.UNSAFE_getByType(TransactionsCard));
  await act(async () => undefined);
  if (route) await goTo(route, params);
}

export async function goTo(route, params?) {
  const isTab = ['Home', 'Card', 'Move', 'Bills'].includes(route);
  await act(async () =>
    isTab
      ? navigationRef.navigate('Tabs', { screen: route }, { pop: true })
      : navigationRef.navigate(route, params),
  );
}

/** Presses a control by its label, once it is there and enabled. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
