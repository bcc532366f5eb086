import { useState } from 'react';
import { useUser } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { sendSignInLink, signInWithLink } from '../../stores/team/joining';
import { useAction } from '../../stores/useAction';
import NewAccountForm from '../account/NewAccountForm';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import Text from '../Text';

// Firebase's link runs out long before the invitation does.
function SpentLink({ email }) {
  const { t } = useTranslator();
  const [isSent, setIsSent] = useState(false);
  const { run, busy, error } = useAction(() => sendSignInLink(email).then(() => setIsSent(true)));
  if (isSent) return <Notice tone="success" text={t('joining.linkSent', { email })} />;
  return (
    <>
      <Notice tone="warning" text={t('errors.link_spent')} />
      <ErrorNotice error={error} />
      <Button title={t('joining.newLink')} busy={busy} onPress={run} />
    </>
  );
}

export default function LinkSignIn({ oobCode, onDone }) {
  const { t } = useTranslator();
  const user = useUser();
  const [spentFor, setSpentFor] = useState(null);

  async function submit(account) {
    try {
      await signInWithLink(account, oobCode);
      onDone?.();
    } catch (error) {
      if (error.code !== 'link_spent') throw error;
      setSpentFor(account.email);
    }
  }

  if (spentFor) return <SpentLink email={spentFor} />;
  return (
    <>
      <Text>{t('joining.linkBody')}</Text>
      <NewAccountForm action={t('joining.continue')} initial={user} onSubmit={submit} />
    </>
  );
}
