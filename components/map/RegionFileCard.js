import { useState } from 'react';
import { LIMITS } from '../../functions/engine/limits.js';
import { attachRegionFile } from '../../stores/map/region';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import ProgressBar from '../ProgressBar';
import Text from '../Text';
import RemoveFromRegionButton from './RemoveFromRegionButton';

export default function RegionFileCard({ survey, style }) {
  const { t, formatBytes } = useTranslator();
  const file = survey.region?.file;
  const [progress, setProgress] = useState(null);
  const attaching = useAction(() =>
    attachRegionFile(survey, setProgress).finally(() => setProgress(null)),
  );
  const isSending = progress !== null;

  return (
    <Card complete={Boolean(file)} style={style}>
      <Text variant="heading">{t('region.file')}</Text>
      <Text color="muted">{t('region.fileBody', { limit: formatBytes(LIMITS.fileBytes) })}</Text>
      {file && (
        <>
          <Text variant="strong">{file.name}</Text>
          <Text variant="small">
            {t('region.fileFacts', {
              kind: t(`region.kinds.${file.tileset.kind}`),
              size: formatBytes(file.bytes),
              from: file.tileset.min_zoom,
              to: file.tileset.max_zoom,
            })}
          </Text>
        </>
      )}
      {isSending && <ProgressBar progress={progress} label={t('region.uploading')} />}
      <ErrorNotice error={attaching.error} />
      <Button
        variant="secondary"
        icon="cloud-upload-outline"
        title={t(file ? 'region.replaceFile' : 'region.attachFile')}
        busy={isSending}
        onPress={attaching.run}
      />
      {file && !isSending && (
        <RemoveFromRegionButton survey={survey} part="file" title={t('region.removeFile')} />
      )}
    </Card>
  );
}
