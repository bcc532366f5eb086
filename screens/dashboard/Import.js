import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import ImportReport from '../../components/import/ImportReport';
import ImportTarget from '../../components/import/ImportTarget';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import { downloadTemplate, IMPORT_STEPS, useFormImport } from '../../stores/useFormImport';
import { shared } from '../../theme';

export default function Import({ route, navigation }) {
  const { t } = useTranslator();
  const { fileNames, step, result, busy, error, pick } = useFormImport();
  const template = useAction(downloadTemplate);
  const isClean = result?.errors.length === 0;
  const openBuilder = (surveyId) => navigation.replace('FormBuilder', { surveyId });

  return (
    <Screen
      wide
      footer={
        isClean && (
          <ImportTarget result={result} surveyId={route.params?.surveyId} onSaved={openBuilder} />
        )
      }
    >
      <Card>
        <Text variant="heading">{t('import.pickTitle')}</Text>
        {!result && <Text color="muted">{t('import.pickBody')}</Text>}
        <View style={shared.wrap}>
          <Button
            variant={isClean ? 'secondary' : 'primary'}
            icon="document-attach-outline"
            title={t('import.pick')}
            busy={busy}
            onPress={pick}
          />
          <Button
            variant="link"
            title={t('import.template')}
            busy={template.busy}
            onPress={template.run}
          />
        </View>
        {fileNames.length > 0 && <Text variant="label">{fileNames.join(', ')}</Text>}
        {busy && (
          <>
            <ProgressBar
              label={t(`import.steps.${step}`)}
              progress={(IMPORT_STEPS.indexOf(step) + 0.5) / IMPORT_STEPS.length}
            />
            <Text color="muted">{t(`import.steps.${step}`)}</Text>
          </>
        )}
      </Card>
      <ErrorNotice error={error ?? template.error} />
      {result && <ImportReport result={result} />}
    </Screen>
  );
}
