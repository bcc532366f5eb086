import { useTranslator } from '../../stores/settings';
import Notice from '../Notice';

/** Says how many of the `invitations` got no mail and why, or nothing if all went. */
export default function MailNotice({ invitations, children }) {
  const { t } = useTranslator();
  const unmailed = invitations.filter(({ mail }) => mail === 'quota' || mail === 'failed');
  if (!unmailed.length) return null;
  const sentences = [
    t('team.mail.unsent', { count: unmailed.length }),
    t(unmailed.some(({ mail }) => mail === 'quota') ? 'team.mail.quota' : 'team.mail.failed'),
  ];
  return (
    <Notice tone="warning" text={sentences.join(' ')}>
      {children}
    </Notice>
  );
}
