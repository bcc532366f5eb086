import { useState } from 'react';
import { signIn } from '../../stores/account';
import { useUser } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';
import PasswordField from './PasswordField';

/** Signs the current user in again, leaving their screens and work as they are. */
export default function PasswordPrompt() {
  const { t } = useTranslator();
  const { email } = useUser();
  const [password, setPassword] = useState('');
  const { run, busy, error } = useAction(() => signIn(email, password));
  return (
    <Card>
      <Text>{t('account.passwordNeeded', { email })}</Text>
      <PasswordField value={password} onChangeText={setPassword} onSubmitEditing={run} />
      <ErrorNotice error={error} />
      <Button title={t('account.signIn')} busy={busy} onPress={run} />
    </Card>
  );
}
