import { useMemo, useState } from 'react';
import { useDefinition } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { pastedChoices } from '../../utils/pastedChoices';
import Button from '../Button';
import Checkbox from '../Checkbox';
import Dialog from '../Dialog';
import Paged from '../surveys/Paged';
import Text from '../Text';
import TextField from '../TextField';

/** Takes many choices at once, and shows how it reads them before `onChange(choices)`. */
export default function PasteDialog({ choices, onChange, onClose }) {
  const { t, describeError, formatNumber } = useTranslator();
  const languages = useDefinition('languages');
  const [text, setText] = useState('');
  const [replaces, setReplaces] = useState(false);
  const { pasted = [], error } = useMemo(() => {
    try {
      return { pasted: pastedChoices(text, languages, replaces ? [] : choices) };
    } catch (fault) {
      return { error: fault };
    }
  }, [text, languages, replaces, choices]);

  function apply() {
    onChange(replaces ? pasted : [...choices, ...pasted]);
    onClose();
  }

  const count = pasted.length;
  const title = t('builder.paste.use', { count, number: formatNumber(count) });
  return (
    <Dialog
      title={t('builder.paste.title')}
      onClose={onClose}
      actions={<Button title={title} disabled={count === 0} onPress={apply} />}
    >
      <TextField
        autoFocus
        multiline
        label={t('builder.paste.label')}
        hint={t('builder.paste.hint')}
        error={error && describeError(error)}
        value={text}
        onChangeText={setText}
      />
      {choices.length > 0 && (
        <Checkbox label={t('builder.paste.replace')} checked={replaces} onChange={setReplaces} />
      )}
      <Paged items={pasted} size={4}>
        {({ value, label, ...columns }, index) => (
          <Text key={index} variant="small">
            <Text variant="label">{value}</Text>
            {`  ${[...Object.values(label), ...Object.values(columns)].join(' · ')}`}
          </Text>
        )}
      </Paged>
    </Dialog>
  );
}
