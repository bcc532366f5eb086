import { View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Button from '../Button';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

function describeProgress(progress, { t, formatNumber, formatBytes }) {
  if (!progress) return t('responses.counting');
  const { step, done, total } = progress;
  return step === 'building'
    ? t('export.building', { done: formatNumber(done), total: formatNumber(total) })
    : t('export.downloading', { done: formatBytes(done), total: formatBytes(total) });
}

/** How far an export has come, or how it ended. */
export default function ExportStatus({ exporting }) {
  const { busy, progress, error, saved, isTooMuchForExcel, run } = exporting;
  const translator = useTranslator();
  const { t, describeError, formatNumber } = translator;

  if (busy) {
    const text = describeProgress(progress, translator);
    return (
      <View style={shared.stack}>
        <Text role="status">{text}</Text>
        <ProgressBar label={text} progress={progress?.total ? progress.done / progress.total : 0} />
      </View>
    );
  }
  if (error) {
    return (
      <Notice tone="danger" text={t('export.failed', { reason: describeError(error) })}>
        {isTooMuchForExcel && (
          <Button
            variant="secondary"
            title={t('export.asCsv')}
            onPress={() => run({ format: 'csv' })}
          />
        )}
      </Notice>
    );
  }
  if (!saved) return null;
  const text = t('export.saved', { ...saved, shown: formatNumber(saved.count) });
  return <Notice tone="success" text={text} />;
}
