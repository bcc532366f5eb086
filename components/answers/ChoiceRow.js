import { Pressable, StyleSheet, View } from 'react-native';
import { colors, RADIUS, shared, space, TOUCH_TARGET } from '../../theme';
import { pressOnSpace } from '../../utils/pressOnSpace';
import Icon from '../Icon';
import Text from '../Text';

const ICONS = {
  radio: { true: 'radio-button-on', false: 'radio-button-off' },
  checkbox: { true: 'checkbox', false: 'square-outline' },
};

/** One large radio or checkbox. `mark` replaces its icon, and `picture` goes above its label. */
export default function ChoiceRow({
  role,
  label,
  checked,
  disabled,
  mark,
  picture,
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={disabled ? undefined : pressOnSpace(onPress)}
      style={({ pressed }) => [
        styles.choice,
        disabled && styles.locked,
        checked && styles.checked,
        pressed && shared.pressed,
        style,
      ]}
      {...props}
    >
      {picture}
      <View style={shared.row}>
        {mark ?? (
          <Icon name={ICONS[role][checked]} size={24} color={checked ? 'success' : 'text'} />
        )}
        <Text style={shared.fill}>{label}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  locked: { borderColor: colors.line, backgroundColor: colors.ground },
  checked: { borderColor: colors.success, backgroundColor: colors.successSoft },
});
