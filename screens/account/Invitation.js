import { useEffect } from 'react';
import SignOutButton from '../../components/account/SignOutButton';
import Button from '../../components/Button';
import LinkSignIn from '../../components/joining/LinkSignIn';
import MyInvitations from '../../components/joining/MyInvitations';
import WithServerSignIn from '../../components/joining/WithServerSignIn';
import Screen from '../../components/Screen';
import InterfaceLanguageSelect from '../../components/settings/InterfaceLanguageSelect';
import Text from '../../components/Text';
import { openAfterSignIn } from '../../navigation/linking';
import { useUser } from '../../stores/session';
import { useTranslator } from '../../stores/settings';

/** Where the link in an invitation's mail leads. */
export default function Invitation({ navigation, route }) {
  const { t } = useTranslator();
  const user = useUser();
  const oobCode = route.params?.oobCode;

  useEffect(() => {
    if (!user) openAfterSignIn({ name: 'Orgs' });
  }, [user]);

  if (user) {
    return (
      <Screen>
        <Text color="muted">{t('account.signedInAs', { email: user.email })}</Text>
        <WithServerSignIn>
          <MyInvitations oobCode={oobCode} />
        </WithServerSignIn>
        <Text color="muted">{t('joining.otherAddress')}</Text>
        <SignOutButton />
      </Screen>
    );
  }
  return (
    <Screen>
      {oobCode ? <LinkSignIn oobCode={oobCode} /> : <Text>{t('joining.signInToSee')}</Text>}
      <Button
        variant="link"
        title={t('joining.haveAccount')}
        onPress={() => navigation.popToTop()}
      />
      <InterfaceLanguageSelect />
    </Screen>
  );
}
