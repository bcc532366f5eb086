import { useEffect } from 'react';
import NewAccountForm from '../../components/account/NewAccountForm';
import Button from '../../components/Button';
import CodeForm from '../../components/joining/CodeForm';
import MyRequests from '../../components/joining/MyRequests';
import WithServerSignIn from '../../components/joining/WithServerSignIn';
import Screen from '../../components/Screen';
import InterfaceLanguageSelect from '../../components/settings/InterfaceLanguageSelect';
import Text from '../../components/Text';
import { openAfterSignIn } from '../../navigation/linking';
import { signUp } from '../../stores/account';
import { useUser } from '../../stores/session';
import { useTranslator } from '../../stores/settings';

export default function Join({ navigation, route: { name, params } }) {
  const { t } = useTranslator();
  const user = useUser();

  useEffect(() => {
    if (!user) openAfterSignIn({ name, params });
  }, [user, name, params]);

  if (user) {
    return (
      <Screen>
        <WithServerSignIn>
          <MyRequests />
          <CodeForm key={params?.code} initialCode={params?.code} />
        </WithServerSignIn>
      </Screen>
    );
  }
  return (
    <Screen>
      <Text>{t('joining.accountFirst')}</Text>
      <NewAccountForm action={t('account.signUp')} onSubmit={signUp} />
      <Button
        variant="link"
        title={t('joining.haveAccount')}
        onPress={() => navigation.popToTop()}
      />
      <InterfaceLanguageSelect />
    </Screen>
  );
}
