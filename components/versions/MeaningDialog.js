import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import Dialog from '../Dialog';
import Text from '../Text';
import ChangeList from './ChangeList';

/** The one question that publishing may ask. `publishing` comes from usePublish. */
export default function MeaningDialog({ publishing: { toConfirm, confirm, cancel } }) {
  const { t } = useTranslator();
  if (!toConfirm) return null;
  return (
    <Dialog
      title={t('publish.meaningTitle')}
      onClose={cancel}
      actions={
        <>
          <Button variant="secondary" title={t('common.cancel')} onPress={cancel} />
          <Button title={t('publish.anyway')} onPress={confirm} />
        </>
      }
    >
      <Text>{t('publish.meaningBody')}</Text>
      <ChangeList comparison={toConfirm} />
    </Dialog>
  );
}
