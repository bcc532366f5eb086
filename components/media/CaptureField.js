import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { shared, space } from '../../theme';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import Text from '../Text';
import CaptureButton from './CaptureButton';
import LowStorageWarning from './LowStorageWarning';

/** A question that is answered with a file. `capture` is from useCapture, and `Value` shows it. */
export default function CaptureField({ mode, icon, capture, Value, onStart, ...answer }) {
  const { t } = useTranslator();
  const { media, busy, error, retry, remove } = capture;
  const shown = media && <Value value={media} />;
  if (answer.readOnly) return shown ?? <Text color="muted">{t('capture.none')}</Text>;

  const title = t(`capture.${mode}.${media ? 'again' : 'start'}`);
  const named = (action) => t('capture.actionFor', { action, question: answer.label });
  return (
    <View style={styles.field}>
      {shown}
      <LowStorageWarning key={media?.id} />
      <ErrorNotice error={error} onRetry={retry} />
      <View style={shared.row}>
        <View style={[shared.fill, styles.field]}>
          <CaptureButton
            mode={mode}
            icon={icon}
            title={title}
            aria-label={named(title)}
            busy={busy}
            onStart={onStart}
            style={[!media && styles.empty, answer.invalid && shared.invalid]}
          />
        </View>
        {media && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={named(t('common.remove'))}
            disabled={busy}
            onPress={remove}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  empty: { minHeight: 96 },
});
