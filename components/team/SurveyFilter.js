import { useTranslator } from '../../stores/settings';
import Filter from './Filter';

export default function SurveyFilter({ surveys, ...props }) {
  const { t } = useTranslator();
  return (
    <Filter
      label={t('team.filterSurvey')}
      any={t('team.anySurvey')}
      options={surveys.map(({ id, title }) => ({ value: id, label: title }))}
      {...props}
    />
  );
}
