import { StyleSheet, TextInput, View } from 'react-native';
import { colors, shared, TOUCH_TARGET } from '../theme';
import Field from './Field';

/**
 * With `hideLabel` the label is only for screen readers. `end` is an IconButton inside the field.
 * Other props go to the TextInput.
 */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  invalid = Boolean(error),
  style,
  inputStyle,
  end,
  ...props
}) {
  return (
    <Field label={hideLabel ? null : label} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          placeholderTextColor={colors.muted}
          style={[
            shared.input,
            props.multiline && styles.multiline,
            end && styles.beforeEnd,
            invalid && shared.invalid,
            inputStyle,
          ]}
          {...props}
        />
        {end && <View style={styles.end}>{end}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  beforeEnd: { paddingEnd: TOUCH_TARGET },
  end: { position: 'absolute', top: 0, bottom: 0, end: 0, justifyContent: 'center' },
});
