import { useVisits } from '../../stores/responses/useSubmission';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Card from '../Card';
import Loaded from '../Loaded';
import Text from '../Text';
import ResponseLink from './ResponseLink';

export default function OtherVisits({ submission, nameOf }) {
  const { t, formatMoment } = useTranslator();
  const visits = useVisits(submission);

  function list(all) {
    const others = all.filter(({ id }) => id !== submission.id);
    if (others.length === 0) return <Text color="muted">{t('responses.noOtherVisits')}</Text>;
    return others.map((visit) => (
      <ResponseLink key={visit.id} submission={visit} text={formatMoment(visit.finalized_at)}>
        <Text variant="small" color="muted" numberOfLines={2} style={shared.fill}>
          {visit.id === visit.entity_id ? t('responses.baseline') : nameOf(visit.member_id)}
        </Text>
      </ResponseLink>
    ));
  }

  return (
    <Card role="region" aria-label={t('responses.otherVisits')}>
      <Text variant="heading">{t('responses.otherVisits')}</Text>
      <Loaded state={visits}>{list}</Loaded>
    </Card>
  );
}
