import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useTextScale } from '../useTextScale';
import TypedAnswer from './TypedAnswer';

const SEPARATORS = /[\s/.,:+-]/g;
const DIGIT_WIDTH = 14;

/**
 * One value typed in several `fields`, each `{ name, label, digits }`. `format.split` and
 * `format.join` go between the two. Its children stand after the last field.
 */
export default function DigitFields({ label, fields, format, value, children, ...props }) {
  const { autoFocus, onChange, onSubmit } = props;
  const textScale = useTextScale();
  const inputs = useRef([]);
  // A month typed as "1" is stored as "01", and must still be able to become "12".
  const [typed, setTyped] = useState(null);
  const parts = typed && format.join(typed) === value ? typed : format.split(value);

  function type(index, text) {
    const { name, digits } = fields[index];
    const part = text.replace(SEPARATORS, '');
    const changed = { ...parts, [name]: part };
    setTyped(changed);
    onChange(format.join(changed));
    const isFull = part.length === digits || (part && part !== text);
    if (isFull && parts[fields[index + 1]?.name] === '') inputs.current[index + 1].focus();
  }

  return (
    <View role="group" aria-label={label} style={styles.fields}>
      {fields.map(({ name, label, digits }, index) => (
        <TypedAnswer
          key={name}
          {...props}
          label={label}
          raw={parts[name]}
          autoFocus={autoFocus && index === 0 && !value}
          onChange={(text) => type(index, text)}
          onSubmit={fields[index + 1] ? () => inputs.current[index + 1].focus() : onSubmit}
          input={{
            ref(input) {
              inputs.current[index] = input;
            },
            hideLabel: false,
            inputMode: 'numeric',
            inputStyle: { width: digits * DIGIT_WIDTH * textScale + 2 * space.lg },
          }}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
});
