import { View } from 'react-native';
import Card from '../../components/Card';
import FieldFrame from '../../components/field/FieldFrame';
import RecordName from '../../components/field/RecordName';
import SubmissionStatus from '../../components/field/SubmissionStatus';
import AnswerSheet from '../../components/fill/AnswerSheet';
import Loaded from '../../components/Loaded';
import MediaScope from '../../components/media/MediaScope';
import BackupButton from '../../components/recovery/BackupButton';
import Screen from '../../components/Screen';
import { useField } from '../../stores/field';
import { useSettings, useTranslator } from '../../stores/settings';
import { useSubmission, useSubmissions } from '../../stores/useSubmissions';

function Summary({ record }) {
  const { t, formatMoment } = useTranslator();
  const item = useSubmissions().data?.find(({ id }) => id === record.id);
  return (
    <Card>
      <View>
        <RecordName
          record={record}
          detail={t('outbox.finalizedAt', { time: formatMoment(record.finalized_at) })}
        />
      </View>
      {item && <SubmissionStatus item={item} />}
      {item && item.status !== 'synced' && <BackupButton id={item.id} />}
    </Card>
  );
}

function Submission({ id }) {
  const media = useField(({ workspace }) => workspace?.media);
  const language = useSettings(({ form_lang, ui_lang }) => form_lang ?? ui_lang);
  return (
    <Loaded wholeScreen state={useSubmission(id)}>
      {({ record, definition, answers }) => (
        <MediaScope
          store={media}
          submissionId={id}
          surveyId={record.survey_id}
          baselineId={record.entity_id}
        >
          <Summary record={record} />
          <AnswerSheet definition={definition} answers={answers} language={language} />
        </MediaScope>
      )}
    </Loaded>
  );
}

export default function LocalSubmission({ route }) {
  return (
    <Screen>
      <FieldFrame>
        <Submission id={route.params.submissionId} />
      </FieldFrame>
    </Screen>
  );
}
