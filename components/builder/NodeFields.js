import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OPTION_VIEWS } from '../../questions/optionViews';
import { selectedIn } from '../../stores/builder/editor';
import { fieldsOf } from '../../stores/builder/kinds';
import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { shared, space } from '../../theme';
import ExpressionField from './ExpressionField';
import FlagField from './FlagField';
import Identity from './Identity';
import Part from './Part';
import TranslatedField from './TranslatedField';
import ValueField from './ValueField';

/** Draws its children once the selected node has any of these fields. */
function Given({ fields, children }) {
  const isGiven = useEditorState((state) => fields.some((field) => selectedIn(state)[field]));
  return isGiven ? children : null;
}

function Logic({ has }) {
  const { t } = useTranslator();
  return (
    <Part title={t('builder.parts.logic')}>
      <ExpressionField isCondition field="relevant" example="${age} >= 18" />
      {has('constraint') && <ExpressionField isCondition field="constraint" example=". <= 120" />}
      <Given fields={['constraint', 'constraint_msg']}>
        <TranslatedField field="constraint_msg" />
      </Given>
      {['required', 'read_only'].map((field) => (
        <Given key={field} fields={[field]}>
          <ExpressionField
            isCondition
            whenEmpty
            field={field}
            label={t(`builder.onlyWhen.${field}`)}
          />
        </Given>
      ))}
      <Given fields={['required', 'required_msg']}>
        <TranslatedField field="required_msg" />
      </Given>
    </Part>
  );
}

/** The fields of the selected node: those of its kind, and any other that it was imported with. */
export default function NodeFields({ kind }) {
  const { t } = useTranslator();
  const { store } = useEditor();
  const fields = useMemo(
    () => [...fieldsOf(kind), ...Object.keys(selectedIn(store.getState()))],
    [store, kind],
  );
  const has = (field) => fields.includes(field);
  const Options = OPTION_VIEWS[kind];
  const more = [
    has('hint') && <TranslatedField key="hint" field="hint" />,
    has('guidance_hint') && <TranslatedField key="guidance" field="guidance_hint" />,
    has('default') && (
      <ExpressionField key="default" field="default" hint={t('builder.defaultHint')} />
    ),
    has('calculation') && kind !== 'calculate' && (
      <ExpressionField key="calculation" field="calculation" />
    ),
    has('trigger') && (
      <ExpressionField
        key="trigger"
        field="trigger"
        example="${age}"
        hint={t('builder.triggerHint')}
      />
    ),
    has('appearance') && <ValueField key="appearance" field="appearance" />,
  ];

  return (
    <>
      <View style={shared.stack}>
        <TranslatedField field="label" />
        <Identity kind={kind} />
        <View style={styles.flags}>
          {['required', 'read_only', 'baseline', 'one_page'].filter(has).map((field) => (
            <FlagField key={field} field={field} />
          ))}
        </View>
      </View>
      {Options && (
        <Part title={t('builder.parts.options')}>
          <Options />
        </Part>
      )}
      <Logic key={kind} has={has} />
      {more.some(Boolean) && <Part title={t('builder.parts.more')}>{more}</Part>}
    </>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
