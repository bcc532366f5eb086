import NewAccountForm from '../../components/account/NewAccountForm';
import Screen from '../../components/Screen';
import { signUp } from '../../stores/account';
import { useTranslator } from '../../stores/settings';

export default function SignUp() {
  const { t } = useTranslator();
  return (
    <Screen>
      <NewAccountForm action={t('account.signUp')} onSubmit={signUp} />
    </Screen>
  );
}
