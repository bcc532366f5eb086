import Loaded from '../../components/Loaded';
import MapSurveyScope from '../../components/map/MapSurveyScope';
import ResponseView from '../../components/responses/ResponseView';
import Screen from '../../components/Screen';
import SurveyFrame from '../../components/surveys/SurveyFrame';
import { useSubmission } from '../../stores/responses/useSubmission';

export default function ResponseDetail({ route }) {
  const { surveyId, submissionId, file } = route.params;
  const state = useSubmission(surveyId, submissionId);
  return (
    <SurveyFrame>
      {(survey) => (
        <Screen wide>
          <Loaded state={state}>
            {(submission) => (
              <MapSurveyScope survey={survey}>
                <ResponseView submission={submission} linkedFileId={file} />
              </MapSurveyScope>
            )}
          </Loaded>
        </Screen>
      )}
    </SurveyFrame>
  );
}
