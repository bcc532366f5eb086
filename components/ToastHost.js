import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { BAR_TEXT_SCALE, colors, RADIUS, shared, space, tones, TOUCH_TARGET } from '../theme';
import Icon from './Icon';
import Text from './Text';

// In reversed colours, so that it is never taken for a part of the page beneath.
function News({ text, tone }) {
  const isFailure = tone === 'danger';
  return (
    <View
      role={isFailure ? 'alert' : 'status'}
      style={[shared.row, styles.toast, isFailure && styles.failure]}
    >
      <Icon name={tones[tone].icon} color="card" />
      <Text color="card" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={shared.shrink}>
        {text}
      </Text>
    </View>
  );
}

const TYPES = {
  notice: ({ text1, props, isVisible }) =>
    isVisible ? <News text={text1} tone={props.tone} /> : null,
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
    maxWidth: 440,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: RADIUS,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  failure: { backgroundColor: colors.danger },
});
