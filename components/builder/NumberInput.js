import { useState } from 'react';
import { TYPES } from '../../functions/engine/index.js';
import CodeInput from './CodeInput';

/** Reports a number, or else the text as typed, which the engine then names as a problem. */
export default function NumberInput({ value, onChange, ...props }) {
  const [typed, setTyped] = useState(null);

  function change(text) {
    const number = TYPES.decimal.parse(text);
    const parsed = typeof number === 'number' ? number : text.trim();
    setTyped({ text, parsed });
    onChange(parsed);
  }

  // "1." and "1.0" stay as they were typed, on the way to "1.05".
  const text = typed?.parsed === (value ?? '') ? typed.text : String(value ?? '');
  return <CodeInput value={text} onChangeText={change} {...props} />;
}
