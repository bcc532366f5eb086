import { useState } from 'react';
import { useUser } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { requireConfirmedAddress, sendConfirmationLink } from '../../stores/team/joining';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';

export default function ConfirmAddress({ onDone }) {
  const { t } = useTranslator();
  const { email } = useUser();
  const [isSent, setIsSent] = useState(false);
  const { run, busy, error } = useAction(() =>
    isSent
      ? requireConfirmedAddress().then(onDone)
      : sendConfirmationLink().then(() => setIsSent(true)),
  );
  return (
    <Card>
      <Text role="status">{t(isSent ? 'joining.linkSent' : 'joining.confirmBody', { email })}</Text>
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon={isSent ? 'checkmark' : 'mail-outline'}
        title={t(isSent ? 'joining.confirmed' : 'joining.confirm')}
        busy={busy}
        onPress={run}
      />
    </Card>
  );
}
