import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, RADIUS, shared, space, TOUCH_TARGET } from '../theme';
import Icon from './Icon';
import Text from './Text';
import { useTextScale } from './useTextScale';

const TEXT_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'danger', link: 'link' };

const LARGE_TEXT = 1.5;

export default function Button({
  title,
  icon,
  variant = 'primary',
  busy,
  disabled,
  onPress,
  style,
  ...props
}) {
  const color = TEXT_COLORS[variant];
  // Large words need all the width, so the icon and the margins give way.
  const isLarge = useTextScale() > LARGE_TEXT;
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isLarge && styles.tight,
        pressed && styles.pressed,
        disabled && shared.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && !isLarge && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="strong" color={color} style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger },
  link: { paddingHorizontal: space.sm },
  tight: { paddingHorizontal: space.sm },
  pressed: { opacity: 0.65 },
  title: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
