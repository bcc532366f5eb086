import { useTranslator } from '../../../stores/settings';
import Loading from '../../Loading';
import Notice from '../../Notice';
import Text from '../../Text';
import PeopleDialog from './PeopleDialog';

const LISTED = 20;

function UnsentWork({ people, reports }) {
  const { t, formatMoment } = useTranslator();
  const lines = people
    .map(({ id, name, user_id }) => ({ id, name, unsent: 0, ...reports.get(user_id) }))
    .sort((a, b) => b.unsent - a.unsent);
  const count = lines.reduce((sum, { unsent }) => sum + unsent, 0);
  return (
    <Notice tone={count ? 'warning' : 'neutral'} text={t('team.members.unsentTotal', { count })}>
      {lines.slice(0, LISTED).map(({ id, name, unsent, last_sync }) => (
        <Text key={id} variant="small">
          {last_sync
            ? t('team.members.unsentOf', { name, unsent, when: formatMoment(last_sync) })
            : t('team.members.noReportFrom', { name })}
        </Text>
      ))}
    </Notice>
  );
}

export default function RemoveDialog({ team: { reports }, ...props }) {
  return (
    <PeopleDialog {...props} disabled={!reports}>
      {reports ? <UnsentWork people={props.people} reports={reports} /> : <Loading />}
    </PeopleDialog>
  );
}
