import { StyleSheet, View } from 'react-native';
import { Flaw } from '../../functions/engine/Flaw.js';
import { choicesOf, TYPES } from '../../functions/engine/index.js';
import { operatorsFor, takesValue } from '../../stores/builder/conditions';
import { MEASURES } from '../../stores/builder/kinds';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import IconButton from '../IconButton';
import Select from '../Select';
import CodeInput from './CodeInput';
import { EXAMPLES, labelIn } from './names';
import NumberInput from './NumberInput';
import { describeFinding } from './useFinding';

const MOST_OPTIONS = 500;

/** The rule that a question starts with. */
export const firstRule = (definition, key, question) => ({
  key,
  operator: operatorsFor(question.type)[0],
  value: choicesOf(definition, question)[0]?.value ?? '',
});

// A typed expression may hold what is not on offer, and a picker would show something else for it.
const including = (options, value, label = String(value)) =>
  options.some((option) => option.value === String(value))
    ? options
    : [{ value, label }, ...options];

function RuleValue({ definition, question, value, onChange, ...props }) {
  const { t } = useTranslator();
  const choices = choicesOf(definition, question);
  if (choices.length > 0 && choices.length <= MOST_OPTIONS) {
    const options = choices.map((choice) => ({
      value: choice.value,
      label: labelIn(definition, choice) || choice.value,
    }));
    return (
      <Select value={value} options={including(options, value)} onChange={onChange} {...props} />
    );
  }
  const measure = MEASURES[question.type];
  // A value that no answer can have would make a rule that silently never holds.
  const flaw = measure && measure !== 'count' && value !== '' && TYPES[question.type].parse(value);
  const input = { ...props, error: flaw instanceof Flaw && describeFinding(t, flaw) };
  if (measure === 'number' || question.type === 'calculate')
    return <NumberInput value={value} onChange={onChange} {...input} />;
  return (
    <CodeInput
      value={String(value)}
      placeholder={EXAMPLES[measure]}
      onChangeText={onChange}
      {...input}
    />
  );
}

/** One rule of a condition. `subjects` are the questions that it can be about, by key. */
export default function RuleRow({ definition, subjects, number, rule, onChange }) {
  const { t } = useTranslator();
  const question = subjects.get(rule.key)?.question ?? { type: 'text' };
  const nameOf = (operator) => t(`builder.operators.${operator}`);
  const operators = operatorsFor(question.type).map((value) => ({ value, label: nameOf(value) }));
  const named = (part) => ({ hideLabel: true, label: t(`builder.rule.${part}`, { number }) });

  return (
    <>
      <View style={shared.row}>
        <Select
          {...named('question')}
          value={rule.key}
          options={including([...subjects.values()], rule.key)}
          onChange={(key) => onChange(firstRule(definition, key, subjects.get(key).question))}
          style={shared.fill}
        />
        <IconButton icon="close" label={named('remove').label} onPress={() => onChange(null)} />
      </View>
      <View style={shared.wrap}>
        <Select
          {...named('operator')}
          value={rule.operator}
          options={including(operators, rule.operator, nameOf(rule.operator))}
          onChange={(operator) => onChange({ ...rule, operator })}
          style={styles.half}
        />
        {takesValue(rule.operator) && (
          <RuleValue
            {...named('value')}
            definition={definition}
            question={question}
            value={rule.value}
            onChange={(value) => onChange({ ...rule, value })}
            style={styles.half}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
