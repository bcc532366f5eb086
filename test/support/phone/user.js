import { act, configure, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { setLogLevel } from 'firebase/firestore';
import App from '../../../App';
// Loaded ahead, since compiling it on demand would use up the time of a step.
import '../../../screens/field/FormFill';

configure({ asyncUtilTimeout: 60_000 });
// It logs each try that fails while the radio is off.
setLogLevel('silent');

export function launchApp() {
  // The disk and the network change the screen in their own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return render(<App />);
}

export const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

/** Lets the app finish what needs no timer and no network. */
export const settle = () => act(() => new Promise(setImmediate));
