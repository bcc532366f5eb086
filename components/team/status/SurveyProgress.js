import { View } from 'react-native';
import { countsOfMember } from '../../../functions/contract/queries/team.js';
import { useTranslator } from '../../../stores/settings';
import { useOrgDocs } from '../../../stores/team/useTeam';
import { shared } from '../../../theme';
import ErrorNotice from '../../ErrorNotice';
import ProgressBar from '../../ProgressBar';
import Text from '../../Text';

/** For each survey, what the server has received, live, and what the devices said they hold. */
export default function SurveyProgress({ member, report, surveys }) {
  const { t, formatMoment } = useTranslator();
  const counts = useOrgDocs(countsOfMember, member.id);
  if (counts.error) return <ErrorNotice error={counts.error} onRetry={counts.retry} />;

  return surveys.map(({ id, title }) => {
    const target = member.assigned[id];
    const received = counts.data?.find(({ survey_id }) => survey_id === id)?.total ?? 0;
    const figure = t(target ? 'team.status.receivedOf' : 'team.status.received', {
      received: counts.loading ? '…' : received,
      target,
    });
    const holders = (report?.devices ?? []).filter(({ unsent_by_survey }) =>
      Number.isInteger(unsent_by_survey?.[id]),
    );
    return (
      <View key={id}>
        <View style={shared.row}>
          <Text variant="small" numberOfLines={1} style={shared.fill}>
            {title}
          </Text>
          <Text variant="label">{figure}</Text>
        </View>
        {target && <ProgressBar progress={received / target} label={`${title}: ${figure}`} />}
        {holders.map(({ doc_id, unsent_by_survey, reported_at }) => (
          <Text key={doc_id} variant="small" color="muted">
            {t('team.status.alsoUnsent', {
              unsent: unsent_by_survey[id],
              when: formatMoment(reported_at),
            })}
          </Text>
        ))}
      </View>
    );
  });
}
