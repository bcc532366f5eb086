import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNodeField } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import Button from '../Button';
import Text from '../Text';
import CodeInput from './CodeInput';
import LogicEditor from './LogicEditor';
import { nameOfField } from './names';
import { useFinding } from './useFinding';

const CONTEXT = 24;

/** The text around a problem, with the word at its `position` marked. */
function Pointer({ text, position }) {
  const [, word, rest] = /^(\S*)([^]*)/.exec(text.slice(position, position + CONTEXT));
  return (
    <Text variant="small" dir="ltr">
      {(position > CONTEXT ? '…' : '') + text.slice(Math.max(position - CONTEXT, 0), position)}
      <Text testID="expression-fault" variant="label" color="danger" style={styles.fault}>
        {word || ' … '}
      </Text>
      {rest}
    </Text>
  );
}

/**
 * An expression of the selected node. A condition can also be built from rules. `whenEmpty` is
 * what the field holds while no expression is typed.
 */
export default function ExpressionField({ field, label, example, hint, isCondition, whenEmpty }) {
  const { t } = useTranslator();
  const [value, set] = useNodeField(field);
  const { problem, error, warning } = useFinding(field);
  const [showsRules, setShowsRules] = useState(false);
  const name = label ?? nameOfField(t, field);
  const text = typeof value === 'boolean' ? '' : String(value ?? '');
  const change = (typed) => set(typed || whenEmpty);

  return (
    <View role="group" aria-label={name} style={styles.field}>
      <View style={shared.row}>
        <Text variant="label" style={shared.fill}>
          {name}
        </Text>
        {isCondition && (
          <Button
            variant="link"
            icon="git-branch-outline"
            title={t('builder.logicEditor')}
            aria-expanded={showsRules}
            onPress={() => setShowsRules(!showsRules)}
          />
        )}
      </View>
      {showsRules && (
        <LogicEditor text={text} aboutOwnAnswer={field === 'constraint'} onChange={change} />
      )}
      <CodeInput
        hideLabel
        dir="ltr"
        label={name}
        placeholder={example && t('builder.example', { example })}
        hint={hint}
        error={error}
        value={text}
        onChangeText={change}
      />
      {problem?.position !== undefined && <Pointer text={text} position={problem.position} />}
      {warning && (
        <Text variant="small" color="warning">
          {warning}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  fault: { backgroundColor: colors.dangerSoft, textDecorationLine: 'underline' },
});
