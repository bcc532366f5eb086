import { useState } from 'react';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import TextField from '../TextField';
import { LIMITS } from '../../functions/engine/limits.js';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';

export default function NewAccountForm({ action, initial, onSubmit }) {
  const { t } = useTranslator();
  const [name, setName] = useState(initial?.name ?? '');
  const [email, setEmail] = useState(initial?.email ?? '');
  const [password, setPassword] = useState('');
  const { run, busy, error } = useAction(() => onSubmit({ name, email, password }));

  return (
    <>
      <TextField
        label={t('account.name')}
        autoComplete="name"
        maxLength={LIMITS.nameLength}
        value={name}
        onChangeText={setName}
      />
      <EmailField value={email} onChangeText={setEmail} />
      <PasswordField
        autoComplete="new-password"
        hint={t('account.passwordHint', { length: LIMITS.passwordLength })}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={run}
      />
      <ErrorNotice error={error} />
      <Button title={action} busy={busy} onPress={run} />
    </>
  );
}
