import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, space, TOUCH_TARGET } from '../theme';
import Notice from './Notice';

const TYPES = {
  notice: ({ text1, props, isVisible }) =>
    isVisible ? <Notice text={text1} tone={props.tone} style={styles.toast} /> : null,
};

/** Toasts sit above a screen's footer and let taps through. */
export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast
        config={TYPES}
        type="notice"
        position="bottom"
        bottomOffset={bottom + TOUCH_TARGET + 2 * space.lg}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: 440,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
});
