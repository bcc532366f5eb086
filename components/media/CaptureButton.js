import { usePermission } from '../../stores/media/usePermission';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import PermissionNeeded from './PermissionNeeded';

/** Starts a capture once the user allows it. While access is denied, says so in its place. */
export default function CaptureButton({ mode, onStart, ...button }) {
  const { denied, ask } = usePermission(mode);
  const start = useAction(async () => (await ask()) && onStart());
  return (
    <>
      <ErrorNotice error={start.error} />
      {denied ? (
        <PermissionNeeded kind={denied} onRetry={start.run} />
      ) : (
        <Button variant="secondary" onPress={start.run} {...button} />
      )}
    </>
  );
}
