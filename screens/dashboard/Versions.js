import { useState } from 'react';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import SurveyFrame from '../../components/surveys/SurveyFrame';
import Text from '../../components/Text';
import CompareDialog from '../../components/versions/CompareDialog';
import History from '../../components/versions/History';
import PreviewPane from '../../components/versions/PreviewPane';
import Rollout from '../../components/versions/Rollout';
import { useTranslator } from '../../stores/settings';
import { useVersion } from '../../stores/versions';

function VersionPreview({ survey, version, onClose }) {
  return (
    <Loaded wholeScreen state={useVersion(survey.id, version)}>
      {({ definition }) => (
        <PreviewPane surveyId={survey.id} definition={definition} onClose={onClose} />
      )}
    </Loaded>
  );
}

function SurveyVersions({ survey }) {
  const { t } = useTranslator();
  const [previewed, setPreviewed] = useState(null);
  const [compared, setCompared] = useState(null);

  if (survey.current_version === 0) {
    return (
      <EmptyState
        scroll
        icon="time-outline"
        title={t('versions.emptyTitle')}
        body={t('versions.emptyBody')}
      />
    );
  }
  if (previewed)
    return (
      <VersionPreview survey={survey} version={previewed} onClose={() => setPreviewed(null)} />
    );
  return (
    <Screen wide>
      <Text variant="heading">{t('rollout.title')}</Text>
      <Card>
        <Rollout survey={survey} />
      </Card>
      <Text variant="heading">{t('versions.history')}</Text>
      <History survey={survey} onPreview={setPreviewed} onCompare={setCompared} />
      {compared && (
        <CompareDialog survey={survey} version={compared} onClose={() => setCompared(null)} />
      )}
    </Screen>
  );
}

export default function Versions() {
  return <SurveyFrame>{(survey) => <SurveyVersions survey={survey} />}</SurveyFrame>;
}
