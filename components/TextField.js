import { StyleSheet, TextInput } from 'react-native';
import { colors, shared } from '../theme';
import Field from './Field';

/** With `hideLabel` the label is only for screen readers. Other props go to the TextInput. */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  invalid = Boolean(error),
  style,
  inputStyle,
  ...props
}) {
  return (
    <Field label={hideLabel ? null : label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        style={[
          shared.input,
          props.multiline && styles.multiline,
          invalid && shared.invalid,
          inputStyle,
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 112, textAlignVertical: 'top' } });
