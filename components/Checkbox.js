import { Pressable, StyleSheet } from 'react-native';
import { RADIUS, shared, TOUCH_TARGET } from '../theme';
import { pressOnSpace } from '../utils/pressOnSpace';
import Icon from './Icon';
import Text from './Text';

const ICONS = { true: 'checkbox', false: 'square-outline', mixed: 'remove-circle' };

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
      <Icon name={ICONS[checked]} size={24} />
      {hideLabel ? null : <Text style={shared.shrink}>{label}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: RADIUS },
  alone: { justifyContent: 'center' },
});
