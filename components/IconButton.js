import { Pressable, StyleSheet } from 'react-native';
import { RADIUS, shared, TOUCH_TARGET } from '../theme';
import Icon from './Icon';

export default function IconButton({ icon, label, color, disabled, onPress, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        style,
        pressed && shared.pressed,
        disabled && shared.disabled,
      ]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
