import { useState } from 'react';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { LIMITS } from '../../functions/engine/limits.js';
import { signUp } from '../../stores/account';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';

export default function SignUp() {
  const { t } = useTranslator();
  const [name, setName] = useState('');
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const { run, busy, error } = useAction(() => signUp({ name, email, password }));

  return (
    <Screen>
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
      <Button title={t('account.signUp')} busy={busy} onPress={run} />
    </Screen>
  );
}
