import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, shared, TOUCH_TARGET } from '../theme';
import { pressOnSpace } from '../utils/pressOnSpace';
import Icon from './Icon';
import Text from './Text';

/** `checked` is true, false or 'mixed'. */
export default function Checkbox({ label, hideLabel, checked = false, onChange, disabled, style }) {
  const toggle = () => onChange(checked !== true);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={toggle}
      onKeyDown={pressOnSpace(toggle)}
      style={({ pressed }) => [
        shared.row,
        styles.box,
        hideLabel && styles.alone,
        pressed && shared.pressed,
        disabled && shared.disabled,
        style,
      ]}
    >
      <View style={styles.mark}>
        <Icon name={checked === true ? 'checkbox' : 'square-outline'} size={24} />
        {checked === 'mixed' && <Icon name="remove" size={18} style={styles.dash} />}
      </View>
      {hideLabel ? null : <Text style={shared.shrink}>{label}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: RADIUS },
  alone: { justifyContent: 'center' },
  mark: { alignItems: 'center', justifyContent: 'center' },
  dash: { position: 'absolute' },
});
