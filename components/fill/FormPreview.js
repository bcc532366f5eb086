import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openPreview } from '../../stores/fill/openPreview';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import Button from '../Button';
import EmptyState from '../EmptyState';
import MediaScope from '../media/MediaScope';
import Notice from '../Notice';
import Screen from '../Screen';
import Text from '../Text';
import AnswerSheet from './AnswerSheet';
import FillTools from './FillTools';
import FillView from './FillView';

function Trial({ definition, language, onRestart }) {
  const { t } = useTranslator();
  const store = useMemo(() => openPreview(definition, language), [definition, language]);
  const [result, setResult] = useState(null);

  if (!store) return <EmptyState icon="construct-outline" title={t('fill.previewBlocked')} />;
  if (result?.store === store) {
    return (
      <Screen footer={<Button title={t('fill.previewAgain')} onPress={onRestart} />}>
        <Notice tone="success" text={t('fill.previewDone')} />
        <AnswerSheet
          definition={definition}
          answers={result.answers}
          language={store.getState().language}
        />
      </Screen>
    );
  }
  return (
    <>
      <View style={[shared.row, styles.bar]}>
        <Text variant="small" color="muted" style={shared.fill}>
          {t('fill.previewNote')}
        </Text>
        <FillTools store={store} />
      </View>
      <FillView isPreview store={store} onFinalize={(answers) => setResult({ store, answers })} />
    </>
  );
}

/** The real Form fill, storing nothing. It fills its parent, and starts again when the form changes. */
export default function FormPreview({ surveyId, ...props }) {
  const [attempt, setAttempt] = useState(0);
  return (
    <View style={styles.preview}>
      <MediaScope key={attempt} submissionId="preview" surveyId={surveyId}>
        <Trial {...props} onRestart={() => setAttempt(attempt + 1)} />
      </MediaScope>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: colors.ground },
  bar: { paddingStart: space.lg, backgroundColor: colors.card },
});
