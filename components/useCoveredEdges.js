import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS tells beforehand.
const EVENTS = ['keyboardWillShow', 'keyboardDidShow', 'keyboardWillHide', 'keyboardDidHide'];

function useKeyboardHeight() {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );
  useEffect(() => {
    const listeners = EVENTS.map((name) =>
      Keyboard.addListener(name, ({ endCoordinates }) =>
        setHeight(name.endsWith('Show') ? endCoordinates.height : 0),
      ),
    );
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

/**
 * How much of the window's `top`, `bottom` and either `side` lies under the system's bars and the
 * keyboard. KeyboardAvoidingView would have to be told the height of all that stands above it.
 */
export function useCoveredEdges() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  return {
    top,
    // Android measures the keyboard from the top of its navigation bar.
    bottom: Platform.OS === 'android' ? bottom + keyboard : Math.max(bottom, keyboard),
    side: Math.max(left, right),
  };
}
