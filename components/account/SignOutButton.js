import { signOut } from '../../stores/account';
import { confirm, reportError } from '../../stores/feedback';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';

export default function SignOutButton() {
  const { t } = useTranslator();
  const count = useField((state) => state.unsent);
  const title = t('account.signOut');

  async function askFirst() {
    const body = `${t('account.unsent', { count })} ${t('account.signOutBody')}`;
    if (await confirm({ title, body, action: title })) await signOut().catch(reportError);
  }

  return <Button variant="secondary" icon="log-out-outline" title={title} onPress={askFirst} />;
}
