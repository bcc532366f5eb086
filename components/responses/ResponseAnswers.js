import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { answersOf } from '../../stores/responses/submissionFacts';
import { useSettings } from '../../stores/settings';
import { shared, space } from '../../theme';
import { chooseLanguage, languageName } from '../../utils/languages';
import AnswerSheet from '../fill/AnswerSheet';
import MediaScope from '../media/MediaScope';
import Select from '../Select';
import Text from '../Text';

/** The answers in a chosen form language, after the file that a link in an export points to. */
export default function ResponseAnswers({ submission, form, linkedFileId }) {
  const { definition, questions } = form;
  const { translator, form_lang, ui_lang } = useSettings();
  const { t } = translator;
  const [chosen, setChosen] = useState(null);
  const language = chooseLanguage(definition.languages, [chosen, form_lang, ui_lang]);
  const linked = submission.media.find(({ id }) => id === linkedFileId);
  const linkedQuestion = questions.get(linked?.question_key)?.question;

  return (
    <MediaScope
      submissionId={submission.id}
      surveyId={submission.survey_id}
      baselineId={submission.entity_id}
    >
      {definition.languages.length > 1 && (
        <Select
          label={t('responses.formLanguage')}
          value={language}
          options={definition.languages.map((code) => ({ value: code, label: languageName(code) }))}
          onChange={setChosen}
          style={styles.language}
        />
      )}
      {linkedQuestion && (
        <View
          role="region"
          aria-label={t('responses.linkedFile')}
          style={[shared.stack, styles.linked]}
        >
          <Text variant="heading">{t('responses.linkedFile')}</Text>
          <AnswerSheet
            definition={{ ...definition, children: [linkedQuestion] }}
            answers={{ [linkedQuestion.key]: linked }}
            language={language}
          />
        </View>
      )}
      <AnswerSheet definition={definition} answers={answersOf(submission)} language={language} />
    </MediaScope>
  );
}

const styles = StyleSheet.create({
  language: { maxWidth: 288 },
  linked: { marginBottom: space.xl },
});
