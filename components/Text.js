import { Platform, StyleSheet, Text as NativeText } from 'react-native';
import { colors, textStyle, typography } from '../theme';

const HEADING_LEVELS = { title: 1, heading: 2 };

/** `variant` names a style of `typography`, and `color` one of `colors`. */
export default function Text({ variant = 'body', color = 'text', style, ...props }) {
  const level = HEADING_LEVELS[variant];
  const mostScale = props.maxFontSizeMultiplier;
  const type = mostScale ? textStyle(variant, mostScale) : typography[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[type, styles.toStart, { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Left alone, iOS aligns by the phone's language and a browser by the text's. iOS mirrors 'left'.
  toStart: { textAlign: Platform.select({ ios: 'left', web: 'start' }) },
});
