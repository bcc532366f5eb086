import { StyleSheet, View } from 'react-native';
import ChoiceSource from '../../components/builder/ChoiceSource';
import FieldProblem from '../../components/builder/FieldProblem';
import ItemList from '../../components/builder/ItemList';
import { kindOptions } from '../../components/builder/names';
import NumberInput from '../../components/builder/NumberInput';
import { nameOfBound } from '../../components/builder/RangeFields';
import Checkbox from '../../components/Checkbox';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { TYPES } from '../../functions/engine/index.js';
import { changeOfKind, MEASURES } from '../../stores/builder/kinds';
import { useEditor, useSelected } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';

const COLUMN_TYPES = Object.keys(TYPES).filter((type) => TYPES[type].fitsInTable);

function ColumnFields({ item: column, name, set, style }) {
  const { t } = useTranslator();
  const { type } = column;
  const number = (field, label) => (
    <NumberInput
      key={field}
      label={label}
      value={column[field]}
      onChange={(value) => set({ [field]: value }, field)}
      style={style}
    />
  );
  return (
    <View role="group" aria-label={name} style={[shared.stack, styles.column]}>
      <Select
        hideLabel
        label={t('builder.columnType')}
        value={type}
        options={kindOptions(t, COLUMN_TYPES)}
        onChange={(next) => set(changeOfKind(column, next))}
      />
      <Checkbox
        label={t('builder.columnRequired')}
        checked={Boolean(column.required)}
        onChange={(required) => set({ required })}
      />
      {MEASURES[type] && (
        <View style={shared.wrap}>
          {['min', 'max'].map((bound) => number(bound, nameOfBound(t, type, bound)))}
          {type === 'scale' && number('step', t('builder.fields.step'))}
        </View>
      )}
      {TYPES[type].hasChoices && <ChoiceSource owner={column} onChange={set} />}
    </View>
  );
}

function Items({ field, kind, children }) {
  const { t } = useTranslator();
  const editor = useEditor();
  return (
    <>
      <Text variant="label">{t(`builder.fields.${field}`)}</Text>
      <ItemList
        kind={kind}
        idField="key"
        items={useSelected(field)}
        onChange={(items, run) => editor.set({ [field]: items }, run)}
      >
        {children}
      </ItemList>
      <FieldProblem field={field} />
    </>
  );
}

export default function TableOptions() {
  return (
    <>
      <Items field="rows" kind="row" />
      <Items field="columns" kind="column">
        {(props) => <ColumnFields {...props} />}
      </Items>
    </>
  );
}

const styles = StyleSheet.create({ column: { width: '100%' } });
