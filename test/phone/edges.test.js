import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Dialog from '../../components/Dialog';
import Screen from '../../components/Screen';
import { space } from '../../theme';

const BARS = { top: 24, bottom: 48, left: 0, right: 0 };
const KEYBOARD_TOP = 300;

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={BARS}>{children}</SafeAreaInsetsContext>
);

function keyboard(event) {
  const height = Platform.OS === 'android' ? KEYBOARD_TOP - BARS.bottom : KEYBOARD_TOP;
  act(() => DeviceEventEmitter.emit(`keyboardDid${event}`, { endCoordinates: { height } }));
}

/** The sum of one style over the views around a text. */
function around(text, style) {
  let sum = 0;
  for (let view = screen.getByText(text); view && view.props.testID !== 'modal'; view = view.parent)
    if (view.type === 'View') sum += StyleSheet.flatten(view.props.style)?.[style] ?? 0;
  return sum;
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeAll(() => jest.useFakeTimers());
afterEach(() => keyboard('Hide'));

test('a footer stands on the keyboard or the bar, in a preview too', () => {
  render(<Screen />, { wrapper });
  keyboard('Show');
  screen.rerender(
    <Screen key="opened under the keyboard">
      <Screen footer={<Text>Next</Text>} />
    </Screen>,
  );
  expect(around('Next', 'paddingBottom')).toBe(KEYBOARD_TOP);
  keyboard('Hide');
  expect(around('Next', 'paddingBottom')).toBe(BARS.bottom);
});

test('a dialog keeps between the status bar and the keyboard', async () => {
  render(<Dialog title="Rename" />, { wrapper });
  await pass(100);
  keyboard('Show');
  expect(around('Rename', 'marginTop')).toBe(BARS.top + space.lg);
  expect(around('Rename', 'marginBottom')).toBe(KEYBOARD_TOP + space.lg);
});

test('a dialog shows when it takes the place of another', async () => {
  render(<Dialog key="first" title="Actions" />, { wrapper });
  screen.rerender(<Dialog key="second" title="Close the survey?" />);
  await pass(500);
  expect(screen.getByText('Close the survey?')).toBeTruthy();
});
