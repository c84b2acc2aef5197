import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { navigationRef } from '../navigation/AppNavigator';
import { fakeServer } from '../testing/fakeServer';
import { phone } from '../testing/phone';
import { press, renderApp, type } from '../testing/renderApp';

const presented = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);
const finishDismissal = () => act(async () => phone.dismissals.shift()());

it.each(['Send', 'Request'])(
  'presents one sheet at a time in %s, and the next once the last has gone',
  async (route) => {
    let answer;
    fakeServer({ 'POST /users/lookup': () => new Promise((resolve) => (answer = resolve)) });
    await renderApp(route);
    await type('Phone or e-mail', 'luis@example.com');
    await type('Amount', '40');
    await press('Continue');
    await act(async () => navigationRef.goBack());
    expect(presented()).toEqual(['Leave this screen?']);

    phone.dismissals = [];
    await act(async () => answer({ maskedName: 'Luis M.' }));
    expect(presented()).toEqual([]);
    await finishDismissal();
    expect(presented()).toEqual([expect.stringContaining('Luis M.')]);
    phone.dismissals = undefined;
  },
);
