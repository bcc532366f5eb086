import { useState } from 'react';
import { LIMITS } from '../../functions/engine/limits.js';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import Dialog from '../Dialog';
import TextField from '../TextField';

/** Asks for a name, and closes once `onSubmit(name)` has succeeded. */
export default function NameDialog({ heading, label, action, initial = '', onSubmit, onClose }) {
  const { describeError } = useTranslator();
  const [name, setName] = useState(initial);
  const { run, busy, error } = useAction(async () => {
    await onSubmit(name.trim());
    onClose();
  });
  return (
    <Dialog
      title={heading}
      onClose={onClose}
      actions={<Button title={action} busy={busy} onPress={run} />}
    >
      <TextField
        autoFocus
        label={label}
        maxLength={LIMITS.nameLength}
        value={name}
        error={error && describeError(error)}
        onChangeText={setName}
        onSubmitEditing={run}
      />
    </Dialog>
  );
}
