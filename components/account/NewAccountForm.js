import { useState } from 'react';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import TextField from '../TextField';
import { LIMITS } from '../../functions/engine/limits.js';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import { useFieldErrors } from './useFieldErrors';

export default function NewAccountForm({ action, initial, onSubmit }) {
  const { t } = useTranslator();
  const [name, setName] = useState(initial?.name ?? '');
  const [email, setEmail] = useState(initial?.email ?? '');
  const [password, setPassword] = useState('');
  const { run, busy, error } = useAction(() => onSubmit({ name, email, password }));
  const errors = useFieldErrors(error);

  return (
    <>
      <TextField
        label={t('account.name')}
        autoComplete="name"
        maxLength={LIMITS.nameLength}
        error={errors.name}
        value={name}
        onChangeText={setName}
      />
      <EmailField error={errors.email} value={email} onChangeText={setEmail} />
      <PasswordField
        autoComplete="new-password"
        hint={!errors.password && t('account.passwordHint', { length: LIMITS.passwordLength })}
        error={errors.password}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={run}
      />
      <ErrorNotice error={errors.other} />
      <Button title={action} busy={busy} onPress={run} />
    </>
  );
}
