import { Platform, Text as NativeText } from 'react-native';
import { colors, typography } from '../theme';

const HEADING_LEVELS = { title: 1, heading: 2 };
// iOS mirrors 'left' in a right-to-left layout, and otherwise goes by the phone's language.
const TO_START = Platform.select({ ios: { textAlign: 'left' } });

/** `variant` names a style of `typography`, and `color` one of `colors`. */
export default function Text({ variant = 'body', color = 'text', style, ...props }) {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[typography[variant], TO_START, { color: colors[color] }, style]}
      {...props}
    />
  );
}
