import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, RADIUS, shared, space, TOUCH_TARGET, typography } from '../theme';
import Field from './Field';
import Icon from './Icon';

/** One of a short list of `options`, each `{ value, label }`, in the platform's own picker. */
export default function Select({
  label,
  hideLabel,
  hint,
  value,
  options,
  onChange,
  disabled,
  style,
}) {
  return (
    <Field label={hideLabel ? null : label} hint={hint} style={style}>
      <View style={[styles.frame, disabled && shared.disabled]}>
        <Picker
          accessibilityLabel={label}
          enabled={!disabled}
          selectedValue={String(value)}
          onValueChange={(_, index) => onChange(options[index].value)}
          dropdownIconColor={colors.text}
          style={[typography.body, styles.picker]}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item
              key={String(option.value)}
              value={String(option.value)}
              label={option.label}
            />
          ))}
        </Picker>
        {Platform.OS === 'web' && <Icon name="chevron-down" size={18} style={styles.arrow} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  picker: {
    color: colors.text,
    ...Platform.select({
      web: {
        minHeight: TOUCH_TARGET - 2,
        appearance: 'none',
        textOverflow: 'ellipsis',
        paddingStart: space.md,
        paddingEnd: space.md + space.xl,
        borderWidth: 0,
        borderRadius: RADIUS,
        backgroundColor: colors.card,
      },
    }),
  },
  arrow: { position: 'absolute', end: space.md, pointerEvents: 'none' },
  wheel: { height: 2 * TOUCH_TARGET, fontSize: 16, color: colors.text },
});
