import { ErrorBoundary } from 'react-error-boundary';
import { useTranslator } from '../stores/settings';
import EmptyState from './EmptyState';
import ErrorNotice from './ErrorNotice';

function Crashed({ error, resetErrorBoundary }) {
  const { t } = useTranslator();
  return (
    <EmptyState
      scroll
      icon="bandage-outline"
      title={t('common.crashTitle')}
      body={t('common.crashBody')}
    >
      <ErrorNotice error={error} onRetry={resetErrorBoundary} />
    </EmptyState>
  );
}

/** Drafts live in stores and on the device, so a screen that crashes takes none with it. */
export default function CrashBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
