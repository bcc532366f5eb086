import { Pressable, StyleSheet, View } from 'react-native';
import { colors, RADIUS, shared, space } from '../theme';

/** With `onPress` the whole card is one button, so it must hold no other. */
export default function Card({ complete, onPress, style, ...props }) {
  const look = [styles.card, complete && styles.complete, style];
  if (!onPress) return <View style={look} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [look, pressed && shared.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  complete: { borderWidth: 2, borderColor: colors.success },
});
