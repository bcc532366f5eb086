import { useTranslator } from '../stores/settings';
import Button from './Button';
import EmptyState from './EmptyState';
import ErrorNotice from './ErrorNotice';
import Loading from './Loading';

function ScreenError({ error, onRetry }) {
  const { t, describeError } = useTranslator();
  const icon = error.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <EmptyState scroll role="alert" icon={icon} body={describeError(error)}>
      <Button variant="secondary" title={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/**
 * Shows the state of a `useLoad` or `useLive…`: a spinner, its error, or `children(data)`. With
 * `wholeScreen` the error stands in the middle, as all that the screen has to show.
 */
export default function Loaded({ state, wholeScreen, children }) {
  const Failure = wholeScreen ? ScreenError : ErrorNotice;
  if (state.error) return <Failure error={state.error} onRetry={state.retry} />;
  return state.loading ? <Loading /> : children(state.data);
}
