import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import ExportForm from '../../components/responses/ExportForm';
import Screen from '../../components/Screen';
import Select from '../../components/Select';
import SurveyFrame from '../../components/surveys/SurveyFrame';
import { useTranslator } from '../../stores/settings';
import { useSurveyList } from '../../stores/surveys';
import { shared } from '../../theme';

export default function Export({ navigation }) {
  const { t } = useTranslator();
  const list = useSurveyList({ archived: false, search: '' });
  const surveys = list.data.rows;
  const including = (survey) =>
    surveys.some(({ id }) => id === survey.id) ? surveys : [survey, ...surveys];

  return (
    <SurveyFrame>
      {(survey) => (
        <Screen>
          <Card style={shared.stack}>
            <Select
              label={t('export.survey')}
              value={survey.id}
              options={including(survey).map(({ id, title }) => ({ value: id, label: title }))}
              onChange={(surveyId) => navigation.setParams({ surveyId })}
            />
            <ErrorNotice error={list.error} onRetry={list.retry} />
            {survey.current_version ? (
              <ExportForm key={survey.id} survey={survey} />
            ) : (
              <EmptyState
                icon="download-outline"
                title={t('export.empty')}
                body={t('responses.unpublished')}
              />
            )}
          </Card>
        </Screen>
      )}
    </SurveyFrame>
  );
}
