import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { finger } from '../state/finger';
import { Tappable } from './Tappable';

const HERE = { pageX: 160, pageY: 520 };
let nowMs = 0;
let pressed;

function tap(label, point = HERE) {
  const control = screen.getByRole('button', { name: label });
  fireEvent(control, 'pressIn', { nativeEvent: point });
  fireEvent.press(control, { nativeEvent: point });
}

beforeEach(() => {
  nowMs += 60_000;
  pressed = [];
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  render(
    <>
      {['Confirm', 'Done'].map((label) => (
        <Tappable key={label} label={label} onPress={() => pressed.push(label)} />
      ))}
    </>,
  );
  tap('Confirm');
});

afterEach(() => performance.now.mockRestore());

it.each([200, 450])("ignores a double tap's second half, %i ms later and a little off", (gapMs) => {
  nowMs += gapMs;
  tap('Done', { pageX: 168, pageY: 514 });
  expect(pressed).toEqual(['Confirm']);
  nowMs += 500;
  tap('Done');
  expect(pressed).toEqual(['Confirm', 'Done']);
});

it('takes a press elsewhere, or without a touch, at once', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  tap('Done', { pageX: 160, pageY: 460 });
  expect(pressed).toEqual(['Confirm', 'Done', 'Done']);
});

it.each([
  [true, ['Confirm']],
  [false, ['Confirm', 'Done']],
])('after a slow reply, waits again if what it draws is under the finger: %s', async (under, expected) => {
  nowMs += 2_000;
  const forget = finger.watch({ isAt: () => under });
  await act(async () => finger.screenChanged());
  nowMs += 300;
  tap('Done');
  forget();
  expect(pressed).toEqual(expected);
});
