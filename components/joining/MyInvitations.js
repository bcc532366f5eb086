import { useTranslator } from '../../stores/settings';
import { useMyInvitations } from '../../stores/team/joining';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';
import ConfirmAddress from './ConfirmAddress';
import InvitationCard from './InvitationCard';
import LinkSignIn from './LinkSignIn';

/** With the `oobCode` of a mailed link, that link can confirm the address. */
export default function MyInvitations({ oobCode }) {
  const { t } = useTranslator();
  const { data: invitations, loading, error, retry } = useMyInvitations();

  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  if (invitations === null)
    return oobCode ? (
      <LinkSignIn oobCode={oobCode} onDone={retry} />
    ) : (
      <ConfirmAddress onDone={retry} />
    );
  if (loading || !invitations.length)
    return <Text color="muted">{t(loading ? 'joining.looking' : 'joining.noInvitations')}</Text>;
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.member_id} invitation={invitation} onDeclined={retry} />
  ));
}
