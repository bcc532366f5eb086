import { useConfirmation } from '../stores/feedback';
import { useTranslator } from '../stores/settings';
import Button from './Button';
import Dialog from './Dialog';
import Text from './Text';

/** Draws the question that `confirm()` asks. */
export default function ConfirmHost() {
  const { t } = useTranslator();
  const request = useConfirmation((state) => state.request);
  if (!request) return null;
  const { title, body, action, danger, answer } = request;
  return (
    <Dialog
      title={title}
      onClose={() => answer(false)}
      actions={
        <>
          <Button variant="secondary" title={t('common.cancel')} onPress={() => answer(false)} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            title={action}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text>{body}</Text>
    </Dialog>
  );
}
