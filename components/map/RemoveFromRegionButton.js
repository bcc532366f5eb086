import { confirm } from '../../stores/feedback';
import { setRegion } from '../../stores/map/region';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';

/** `part` is 'area' or 'file'. */
export default function RemoveFromRegionButton({ survey, part, title }) {
  const { t } = useTranslator();
  const removing = useAction(async () => {
    const question = {
      title,
      body: t('region.removeBody'),
      action: t('common.remove'),
      danger: true,
    };
    if (await confirm(question)) await setRegion(survey, { [part]: null });
  });
  return (
    <>
      <ErrorNotice error={removing.error} />
      <Button variant="danger" title={title} busy={removing.busy} onPress={removing.run} />
    </>
  );
}
