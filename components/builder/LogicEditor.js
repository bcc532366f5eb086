import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listQuestions, TYPES } from '../../functions/engine/index.js';
import { conditionOf, conditionText, OWN_ANSWER } from '../../stores/builder/conditions';
import { selectedIn } from '../../stores/builder/editor';
import { useEditor } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { colors, RADIUS, space } from '../../theme';
import Button from '../Button';
import Notice from '../Notice';
import Select from '../Select';
import { labelIn } from './names';
import RuleRow, { firstRule } from './RuleRow';

const LONGEST_LABEL = 60;

/** The questions that a rule can test, as options by key, and the likeliest of them. */
function subjectsFor(state, ownLabel) {
  const { definition } = state.draft;
  const own = selectedIn(state);
  const options = ownLabel ? [{ value: OWN_ANSWER, label: ownLabel, question: own }] : [];
  let likeliest = options[0];
  for (const { question, containers } of listQuestions(definition)) {
    // A node's own questions would make its logic circular.
    if (question === own || containers.includes(own)) likeliest ??= options.at(-1);
    else if (TYPES[question.type].holdsAnswer) {
      const label = `${question.key}: ${labelIn(definition, question)}`.slice(0, LONGEST_LABEL);
      options.push({ value: question.key, label, question });
    }
  }
  const subjects = new Map(options.map((option) => [option.value, option]));
  return { definition, subjects, likeliest: likeliest ?? options.at(-1) };
}

/** Edits an expression as rules of question, operator and value, joined by and or by or. */
export default function LogicEditor({ text, aboutOwnAnswer, onChange }) {
  const { t } = useTranslator();
  const { store } = useEditor();
  const { likeliest, ...form } = useMemo(
    () => subjectsFor(store.getState(), aboutOwnAnswer && t('builder.thisAnswer')),
    [store, aboutOwnAnswer, t],
  );
  // A rule whose value is not typed yet would read back as "is blank".
  const [edited, setEdited] = useState(null);
  const condition = edited && conditionText(edited) === text ? edited : conditionOf(text);
  if (!condition) return <Notice text={t('builder.beyondRules')} />;
  if (!likeliest) return <Notice text={t('builder.nothingToTest')} />;

  const { join, rules } = condition;
  const joins = ['and', 'or'].map((value) => ({ value, label: t(`builder.joins.${value}`) }));

  function change(fields) {
    setEdited({ ...condition, ...fields });
    onChange(conditionText({ ...condition, ...fields }));
  }
  const replace = (index, rule) =>
    change({ rules: rules.flatMap((old, at) => (at === index ? (rule ?? []) : old)) });
  const add = () =>
    change({ rules: [...rules, firstRule(form.definition, likeliest.value, likeliest.question)] });

  return (
    <View style={styles.editor}>
      {rules.map((rule, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Select
              hideLabel
              label={t('builder.rule.join', { number: index + 1 })}
              value={join}
              options={joins}
              onChange={(chosen) => change({ join: chosen })}
              style={styles.join}
            />
          )}
          <RuleRow
            {...form}
            number={index + 1}
            rule={rule}
            onChange={(next) => replace(index, next)}
          />
        </Fragment>
      ))}
      <Button variant="secondary" icon="add" title={t('builder.rule.add')} onPress={add} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
  },
  join: { width: 140, alignSelf: 'center' },
});
