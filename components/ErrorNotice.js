import { useTranslator } from '../stores/settings';
import Button from './Button';
import Notice from './Notice';

/** An error in plain words, or nothing when there is none. */
export default function ErrorNotice({ error, onRetry, style }) {
  const { t, describeError } = useTranslator();
  if (!error) return null;
  return (
    <Notice tone="danger" text={describeError(error)} style={style}>
      {onRetry && <Button variant="secondary" title={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}
