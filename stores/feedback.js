import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { getTranslator } from './settings';

export const useConfirmation = create(() => ({ request: null }));

/** Asks `{ title, body, action, danger }` in a dialog, and resolves to whether the user agreed. */
export function confirm(question) {
  useConfirmation.getState().request?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useConfirmation.setState({ request: null });
      resolve(agreed);
    };
    useConfirmation.setState({ request: { ...question, answer } });
  });
}

export const toast = (text, tone = 'success') =>
  Toast.show({ type: 'notice', text1: text, props: { tone } });

/** For a failure in the background, which has no place of its own on a screen. */
export function reportError(error) {
  console.error(error);
  toast(getTranslator().describeError(error), 'danger');
}
