import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Loading from '../Loading';

/** Draws its children only while this tab has the workspace open. */
export default function FieldFrame({ children }) {
  const { t, describeError } = useTranslator();
  const workspace = useField((state) => state.workspace);
  const takeOver = useField((state) => state.takeOver);
  const openError = useField((state) => state.openError);

  if (workspace) return children;
  if (takeOver) {
    return (
      <EmptyState
        scroll
        icon="browsers-outline"
        title={t('field.otherTab')}
        body={t('field.otherTabBody')}
      >
        <Button title={t('field.useThisTab')} onPress={takeOver} />
      </EmptyState>
    );
  }
  if (openError) {
    return (
      <EmptyState
        scroll
        icon="alert-circle-outline"
        title={t('field.cannotOpen')}
        body={describeError(openError.error)}
      >
        <Button title={t('common.retry')} onPress={openError.retry} />
      </EmptyState>
    );
  }
  return <Loading />;
}
