import { confirm } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import IconButton from '../IconButton';

/** Asks first, since getting the answer back may mean a walk. */
export default function RemoveAnswerButton({ label, onChange }) {
  const { t } = useTranslator();
  async function remove() {
    const question = { title: label, body: t('gps.removeBody'), action: t('common.remove') };
    if (await confirm({ ...question, danger: true })) await onChange(null);
  }
  return <IconButton icon="trash-outline" color="danger" label={label} onPress={remove} />;
}
