import { useState } from 'react';
import { View } from 'react-native';
import { confirm } from '../../stores/feedback';
import { useSettings, useTranslator } from '../../stores/settings';
import { downloadStrings, removeStrings, uploadStrings } from '../../stores/translating';
import { useAction } from '../../stores/useAction';
import { shared } from '../../theme';
import { findLanguage } from '../../utils/languageTable';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';
import UploadReport from './UploadReport';

export default function TranslationCard({ code }) {
  const { t, formatNumber } = useTranslator();
  const language = findLanguage(code);
  const held = useSettings(({ orgLanguages }) => orgLanguages.find((own) => own.code === code));
  const [report, setReport] = useState(null);
  const downloading = useAction(() => downloadStrings(code));
  const uploading = useAction(async () => {
    setReport(null);
    setReport(await uploadStrings(language));
  });
  const removing = useAction(async () => {
    const question = {
      title: t('translating.removeTitle', held),
      body: t('translating.removeBody'),
    };
    if (!(await confirm({ ...question, action: t('common.remove'), danger: true }))) return;
    await removeStrings(code);
    setReport(null);
  });

  return (
    <Card role="group" aria-label={language.name}>
      <Text variant="heading">{`${language.nativeName} · ${language.name}`}</Text>
      <Text color="muted">
        {t('translating.held', { amount: formatNumber(Object.keys(held?.strings ?? {}).length) })}
      </Text>
      <View style={shared.wrap}>
        <Button
          variant="secondary"
          icon="download-outline"
          title={t('translating.download')}
          busy={downloading.busy}
          onPress={downloading.run}
        />
        <Button
          icon="cloud-upload-outline"
          title={t('translating.upload')}
          busy={uploading.busy}
          onPress={uploading.run}
        />
        {held && (
          <Button
            variant="danger"
            title={t('common.remove')}
            busy={removing.busy}
            onPress={removing.run}
          />
        )}
      </View>
      <ErrorNotice error={downloading.error ?? uploading.error ?? removing.error} />
      {report && <UploadReport report={report} />}
    </Card>
  );
}
