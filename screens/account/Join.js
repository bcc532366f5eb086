import NewAccountForm from '../../components/account/NewAccountForm';
import CodeForm from '../../components/joining/CodeForm';
import MyRequests from '../../components/joining/MyRequests';
import WithServerSignIn from '../../components/joining/WithServerSignIn';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { signUp } from '../../stores/account';
import { useUser } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import BeforeSignIn from './BeforeSignIn';

export default function Join({ route: { params } }) {
  const { t } = useTranslator();

  if (!useUser()) {
    return (
      <BeforeSignIn name="Join" params={params}>
        <Text>{t('joining.accountFirst')}</Text>
        <NewAccountForm action={t('account.signUp')} onSubmit={signUp} />
      </BeforeSignIn>
    );
  }
  return (
    <Screen>
      <WithServerSignIn>
        <MyRequests />
        <CodeForm key={params?.code} initialCode={params?.code} />
      </WithServerSignIn>
    </Screen>
  );
}
