import { View } from 'react-native';
import { retryItem, useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Badge from '../Badge';
import Button from '../Button';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

const LOOKS = {
  queued: { tone: 'warning', icon: 'time-outline' },
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  synced: { tone: 'success', icon: 'checkmark-circle' },
};

function Failure({ item: { id, error, files, next_try_at } }) {
  const { t, describeError, formatMoment } = useTranslator();
  return (
    <>
      <View>
        <Text color="danger">{describeError(error)}</Text>
        {error.file && (
          <Text variant="small">{t('outbox.failedFile', { ...error.file, files })}</Text>
        )}
        <Text variant="small" color="muted">
          {next_try_at
            ? t('outbox.nextTry', { time: formatMoment(next_try_at) })
            : t('outbox.kept')}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon="refresh"
        title={t('common.retry')}
        onPress={() => retryItem(id)}
      />
    </>
  );
}

/** A submission's state, its progress in bytes, and why it failed and what happens next. */
export default function SubmissionStatus({ item }) {
  const { t, formatBytes, formatMoment } = useTranslator();
  const sent = useField(({ sending }) => sending[item.id]);
  const status = sent === undefined || item.status === 'synced' ? item.status : 'uploading';

  const size = formatBytes(item.bytes);
  const details = {
    uploading: () => t('outbox.progress', { sent: formatBytes(sent), size }),
    synced: () => formatMoment(item.synced_at),
  };
  return (
    <>
      <View style={shared.wrap}>
        <Badge {...LOOKS[status]} text={t(`outbox.status.${status}`)} />
        <Text variant="small" color="muted">
          {details[status]?.() ?? size}
        </Text>
      </View>
      {status === 'uploading' && (
        <ProgressBar progress={sent / item.bytes} label={t('outbox.status.uploading')} />
      )}
      {status === 'failed' && <Failure item={item} />}
    </>
  );
}
