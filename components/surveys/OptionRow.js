import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, shared, space, TOUCH_TARGET } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

/** One thing to pick in a dialog: an icon, a name and a line that explains it. */
export default function OptionRow({ icon, name, description, onPress, style }) {
  return (
    <Pressable
      role="button"
      aria-label={name}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={({ pressed }) => [shared.row, styles.row, style, pressed && shared.pressed]}
    >
      <Icon name={icon} size={28} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {description}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, gap: space.md, padding: space.sm, borderRadius: RADIUS },
  words: { flex: 1, alignItems: 'flex-start' },
});
