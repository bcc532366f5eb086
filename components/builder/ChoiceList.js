import { useState } from 'react';
import { CHOICE_FIELDS, filterColumnsOf, requireNewName } from '../../stores/builder/choices';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import NameDialog from '../surveys/NameDialog';
import ChoiceImageButton from './ChoiceImageButton';
import CodeInput from './CodeInput';
import ItemList from './ItemList';
import PasteDialog from './PasteDialog';

/** The rows of one list of choices, with the columns that a choice filter can test. */
export default function ChoiceList({ choices, withImages, onChange }) {
  const { t } = useTranslator();
  const [dialog, setDialog] = useState(null);
  const [columns, setColumns] = useState(() => filterColumnsOf(choices));
  const close = () => setDialog(null);

  function paste(all) {
    setColumns(filterColumnsOf(all));
    onChange(all);
  }

  const addColumn = (name) =>
    setColumns([...columns, requireNewName(name, [...CHOICE_FIELDS, ...columns])]);

  const actions = (
    <>
      <Button variant="link" title={t('builder.paste.title')} onPress={() => setDialog('paste')} />
      <Button variant="link" title={t('builder.addColumn')} onPress={() => setDialog('column')} />
    </>
  );

  return (
    <>
      <ItemList kind="choice" idField="value" items={choices} onChange={onChange} actions={actions}>
        {({ item, name, set, style }) => (
          <>
            {columns.map((column) => (
              <CodeInput
                key={column}
                hideLabel
                label={`${name}: ${column}`}
                placeholder={column}
                value={Object.hasOwn(item, column) ? String(item[column]) : ''}
                onChangeText={(text) => set({ [column]: text }, column)}
                style={style}
              />
            ))}
            {Boolean(withImages || item.image_key) && (
              <ChoiceImageButton
                name={name}
                imageKey={item.image_key}
                onChange={(image_key) => set({ image_key })}
              />
            )}
          </>
        )}
      </ItemList>
      {dialog === 'paste' && <PasteDialog choices={choices} onChange={paste} onClose={close} />}
      {dialog === 'column' && (
        <NameDialog
          heading={t('builder.addColumn')}
          label={t('builder.columnName')}
          action={t('common.add')}
          onSubmit={addColumn}
          onClose={close}
        />
      )}
    </>
  );
}
