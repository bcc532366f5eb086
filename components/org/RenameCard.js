import { useState } from 'react';
import { LIMITS } from '../../functions/engine/limits.js';
import { toast } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import Card from '../Card';
import TextField from '../TextField';

/** A name to edit in place. Save appears once it differs. */
export default function RenameCard({ label, hint, name, onRename }) {
  const { t, describeError } = useTranslator();
  const [typed, setTyped] = useState(null);
  const isChanged = typed !== null && typed !== name;
  const { run, busy, error } = useAction(async () => {
    if (!isChanged) return;
    await onRename(typed);
    setTyped(null);
    toast(t('org.saved'));
  });
  return (
    <Card>
      <TextField
        label={label}
        hint={hint}
        error={error && describeError(error)}
        maxLength={LIMITS.nameLength}
        readOnly={busy}
        value={typed ?? name}
        onChangeText={setTyped}
        onSubmitEditing={run}
      />
      {isChanged && <Button title={t('common.save')} busy={busy} onPress={run} />}
    </Card>
  );
}
