import { useTranslator } from '../../stores/settings';
import Badge from '../Badge';

const TONES = { draft: 'neutral', published: 'success', closed: 'danger' };

export default function SurveyStatusBadge({ status }) {
  const { t } = useTranslator();
  return <Badge text={t(`surveyStatus.${status}`)} tone={TONES[status]} />;
}
