import Builder from '../../components/builder/Builder';
import Loaded from '../../components/Loaded';
import MediaScope from '../../components/media/MediaScope';
import Screen from '../../components/Screen';
import SurveyFrame from '../../components/surveys/SurveyFrame';
import { EditorContext, useOpenEditor } from '../../stores/builder/useEditor';

function SurveyDraft({ survey }) {
  return (
    <Screen wide scroll={false} padded={false}>
      <Loaded wholeScreen state={useOpenEditor(survey)}>
        {(editor) => (
          <EditorContext value={editor}>
            <MediaScope surveyId={survey.id}>
              <Builder surveyId={survey.id} />
            </MediaScope>
          </EditorContext>
        )}
      </Loaded>
    </Screen>
  );
}

export default function FormBuilder() {
  return <SurveyFrame>{(survey) => <SurveyDraft key={survey.id} survey={survey} />}</SurveyFrame>;
}
