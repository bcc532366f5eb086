import { useState } from 'react';
import EmailField from '../../components/account/EmailField';
import { useFieldErrors } from '../../components/account/useFieldErrors';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { resetPassword } from '../../stores/account';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';

export default function ResetPassword() {
  const { t } = useTranslator();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState(null);
  const { run, busy, error } = useAction(async () => {
    setSentTo(null);
    await resetPassword(email);
    setSentTo(email);
  });
  const errors = useFieldErrors(error);

  return (
    <Screen>
      <Text>{t('account.resetBody')}</Text>
      <EmailField
        error={errors.email}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={run}
      />
      <ErrorNotice error={errors.other} />
      {sentTo && <Notice tone="success" text={t('account.resetSent', { email: sentTo })} />}
      <Button title={t('account.sendReset')} busy={busy} onPress={run} />
    </Screen>
  );
}
