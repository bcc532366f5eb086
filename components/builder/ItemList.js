import { StyleSheet, View } from 'react-native';
import { freeName, withFields } from '../../stores/builder/formTree';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';
import Paged from '../surveys/Paged';
import CodeInput from './CodeInput';
import { nameOfField } from './names';
import Translations from './Translations';

function spliced(items, ...change) {
  const copy = [...items];
  copy.splice(...change);
  return copy;
}

/**
 * Edits choices, table rows or table columns: the `kind`. Each has a label and an `idField`, and
 * `children({ item, name, set, style })` draws what else it has. `onChange(items, run)`.
 */
export default function ItemList({ kind, idField, items = [], onChange, actions, children }) {
  const { t } = useTranslator();

  function add() {
    const id = freeName(kind, new Set(items.map((item) => item[idField])), items.length + 1);
    onChange([...items, { [idField]: id }]);
  }

  function row(item, index) {
    const name = t(`builder.items.${kind}.name`, { number: index + 1 });
    const set = (fields, run) =>
      onChange(spliced(items, index, 1, withFields(item, fields)), run && `${name}/${run}`);
    return (
      <View key={index} style={styles.item}>
        <View style={[shared.fill, shared.wrap]}>
          <CodeInput
            hideLabel
            label={`${name}: ${nameOfField(t, idField)}`}
            placeholder={nameOfField(t, idField)}
            selectTextOnFocus
            value={String(item[idField] ?? '')}
            onChangeText={(id) => set({ [idField]: id }, idField)}
            style={styles.id}
            inputStyle={styles.idInput}
          />
          <Translations
            hideLabel
            name={name}
            texts={item.label}
            onChange={(label, language) => set({ label }, language)}
            style={styles.cell}
          />
          {children?.({ item, name, set, style: styles.cell })}
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label={t('builder.moveItemUp', { name })}
            disabled={index === 0}
            onPress={() => onChange(spliced(items, index - 1, 2, item, items[index - 1]))}
          />
          <IconButton
            icon="close"
            label={t('builder.removeItem', { name })}
            onPress={() => onChange(spliced(items, index, 1))}
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <Paged items={items} keepLast>
        {row}
      </Paged>
      <View style={shared.wrap}>
        <Button
          variant="secondary"
          icon="add"
          title={t(`builder.items.${kind}.add`)}
          onPress={add}
        />
        {actions}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  id: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  idInput: { backgroundColor: colors.ground },
  cell: { flexGrow: 3, flexShrink: 1, flexBasis: 112 },
  buttons: { flexDirection: 'row' },
});
