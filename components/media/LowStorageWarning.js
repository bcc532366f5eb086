import { files } from '../../device/files';
import { LIMITS } from '../../functions/engine/limits.js';
import { useTranslator } from '../../stores/settings';
import { useLoad } from '../../stores/useLoad';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';

export default function LowStorageWarning() {
  const { t, formatBytes } = useTranslator();
  const { data: free, error, loading } = useLoad(files.freeBytes);
  if (error) return <ErrorNotice error={error} />;
  if (loading || free >= LIMITS.lowStorageBytes) return null;
  return <Notice tone="warning" text={t('capture.lowStorage', { free: formatBytes(free) })} />;
}
