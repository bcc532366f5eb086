import { useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsWide } from '../useIsWide';

function watchKeyboard(onChange) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Hides its children under a phone's open keyboard, which leaves room for the fields alone. */
export default function AsideWhileTyping({ children }) {
  const wide = useIsWide();
  const isTyping = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return <View style={isTyping && !wide && styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
