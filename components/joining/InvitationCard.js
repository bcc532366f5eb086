import { confirm } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import { acceptInvitation, declineInvitation } from '../../stores/team/joining';
import { useAction } from '../../stores/useAction';
import { useEnterOrg } from '../../stores/useEnterOrg';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import Text from '../Text';

export default function InvitationCard({ invitation, onDeclined }) {
  const { t } = useTranslator();
  const enterOrg = useEnterOrg();
  const { org_id, org_name, role, invited_by, expired } = invitation;

  const accepting = useAction(async () => {
    await acceptInvitation(invitation);
    await enterOrg(org_id);
  });
  const declining = useAction(async () => {
    const question = { title: org_name, body: t('joining.declineBody'), danger: true };
    if (!(await confirm({ ...question, action: t('joining.decline') }))) return;
    await declineInvitation(invitation);
    onDeclined();
  });

  return (
    <Card>
      <Text variant="heading">{org_name}</Text>
      <Text>{t('joining.invitedBy', { invited_by, role: t(`roles.${role}`) })}</Text>
      <ErrorNotice error={accepting.error ?? declining.error} />
      {expired ? (
        <Notice tone="warning" text={t('joining.expired')} />
      ) : (
        <Button title={t('joining.accept')} busy={accepting.busy} onPress={accepting.run} />
      )}
      <Button variant="link" title={t('joining.decline')} onPress={declining.run} />
    </Card>
  );
}
