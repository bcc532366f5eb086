import { useState } from 'react';
import { requireNewName } from '../../stores/builder/choices';
import { withList } from '../../stores/builder/formWide';
import { useDefinition, useEditor } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import Select from '../Select';
import NameDialog from '../surveys/NameDialog';
import ChoiceList from './ChoiceList';

// Neither can be the name of a list.
const OWN = '';
const NEW_LIST = ' new';

/** The choices of a question or table column, its `owner`: either its own or a shared list. */
export default function ChoiceSource({ owner, withImages, onChange }) {
  const { t } = useTranslator();
  const editor = useEditor();
  const lists = new Map(Object.entries(useDefinition('lists') ?? {}));
  const [isNaming, setIsNaming] = useState(false);
  const { list = OWN } = owner;
  const choices = (list ? lists.get(list) : owner.choices) ?? [];
  const setList = (name, changed, run) =>
    editor.change((form) => withList(form, name, changed), run);

  function choose(source) {
    if (source === NEW_LIST) setIsNaming(true);
    else onChange({ list: source, choices: source === OWN && choices });
  }

  function share(name) {
    setList(requireNewName(name, [...lists.keys()]), choices, 'share');
    onChange({ list: name, choices: null }, 'share');
  }

  return (
    <>
      <Select
        label={t('builder.fields.choices')}
        hint={list && t('builder.sharedHint')}
        value={list}
        options={[
          { value: OWN, label: t('builder.ownChoices') },
          ...[...lists.keys()].map((name) => ({ value: name, label: t('changes.list', { name }) })),
          { value: NEW_LIST, label: t('builder.share') },
        ]}
        onChange={choose}
      />
      <ChoiceList
        key={list}
        choices={choices}
        withImages={withImages}
        onChange={(changed, run) =>
          list ? setList(list, changed, run) : onChange({ choices: changed }, run)
        }
      />
      {isNaming && (
        <NameDialog
          heading={t('builder.share')}
          label={t('builder.listName')}
          action={t('common.save')}
          onSubmit={share}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
