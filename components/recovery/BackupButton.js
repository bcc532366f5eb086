import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';

/** Exports the record with this `id` or, without one, all that are unsent or damaged. */
export default function BackupButton({ id }) {
  const { t } = useTranslator();
  const { run, busy, error } = useAction(async () =>
    (await import('../../stores/exportBackup')).exportBackup(id),
  );
  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        title={id ? t('backup.exportOne') : t('backup.exportAll')}
        busy={busy}
        onPress={run}
      />
      <ErrorNotice error={error} />
    </>
  );
}
