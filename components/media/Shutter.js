import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, shared } from '../../theme';
import Icon from '../Icon';

const SIZE = 80;

export default function Shutter({ label, icon, busy, disabled, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.shutter, (pressed || disabled) && shared.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Icon name={icon} size={34} color="onAccent" />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: SIZE / 2,
    backgroundColor: colors.accent,
  },
});
