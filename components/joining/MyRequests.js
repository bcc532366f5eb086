import { useTranslator } from '../../stores/settings';
import { useMyJoinRequests } from '../../stores/team/joining';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';

const LOOKS = { waiting: { icon: 'hourglass-outline' }, declined: { tone: 'warning' } };

export default function MyRequests() {
  const { t } = useTranslator();
  const { data = [], error, retry } = useMyJoinRequests();
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  return data.map(({ org_id, org_name, status }) => (
    <Notice key={org_id} {...LOOKS[status]} text={t(`joining.${status}`, { org_name })} />
  ));
}
