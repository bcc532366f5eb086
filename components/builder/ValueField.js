import { useNodeField } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import CodeInput from './CodeInput';
import { nameOfField } from './names';
import NumberInput from './NumberInput';
import { useFinding } from './useFinding';

/** A field of the selected node that holds one text, or one number if it is `numeric`. */
export default function ValueField({ field, numeric, ...props }) {
  const { t } = useTranslator();
  const [value, set] = useNodeField(field);
  const input = { label: nameOfField(t, field), error: useFinding(field).error, ...props };
  if (numeric) return <NumberInput value={value} onChange={set} {...input} />;
  return <CodeInput value={String(value ?? '')} onChangeText={set} {...input} />;
}
