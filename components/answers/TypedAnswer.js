import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import TextField from '../TextField';

/** The field of every typed answer. `input` holds the TextInput's props, such as its keyboard. */
export default function TypedAnswer({
  raw,
  value,
  label,
  invalid,
  readOnly,
  autoFocus,
  onChange,
  onSubmit,
  input,
}) {
  const submits = onSubmit && !input?.multiline;
  return (
    <TextField
      hideLabel
      label={label}
      value={String(raw ?? value ?? '')}
      invalid={invalid}
      readOnly={readOnly}
      autoFocus={autoFocus && !readOnly}
      // Suggestions would show one respondent's answers during another's interview.
      autoComplete="off"
      autoCorrect={false}
      onChangeText={onChange}
      inputStyle={readOnly && styles.readOnly}
      {...(submits && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        blurOnSubmit: false,
        onSubmitEditing: () => onSubmit(),
      })}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  readOnly: { borderColor: colors.line, backgroundColor: colors.ground },
});
