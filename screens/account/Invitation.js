import SignOutButton from '../../components/account/SignOutButton';
import LinkSignIn from '../../components/joining/LinkSignIn';
import MyInvitations from '../../components/joining/MyInvitations';
import WithServerSignIn from '../../components/joining/WithServerSignIn';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useUser } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import BeforeSignIn from './BeforeSignIn';

/** Where the link in an invitation's mail leads. */
export default function Invitation({ route }) {
  const { t } = useTranslator();
  const user = useUser();
  const oobCode = route.params?.oobCode;

  if (!user) {
    return (
      <BeforeSignIn name="Orgs">
        {oobCode ? <LinkSignIn oobCode={oobCode} /> : <Text>{t('joining.signInToSee')}</Text>}
      </BeforeSignIn>
    );
  }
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
