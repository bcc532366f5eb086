import { useState } from 'react';
import { LIMITS } from '../../functions/engine/limits.js';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import Dialog from '../Dialog';
import TextField from '../TextField';

/** Asks for a survey's title, and closes once `onSubmit(title)` has succeeded. */
export default function TitleDialog({ heading, action, initial = '', onSubmit, onClose }) {
  const { t, describeError } = useTranslator();
  const [title, setTitle] = useState(initial);
  const { run, busy, error } = useAction(async () => {
    await onSubmit(title);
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
        label={t('surveys.title')}
        maxLength={LIMITS.nameLength}
        value={title}
        error={error && describeError(error)}
        onChangeText={setTitle}
        onSubmitEditing={run}
      />
    </Dialog>
  );
}
