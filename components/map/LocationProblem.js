import { openLocationSettings } from '../../device/gps';
import { reportError } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import PermissionNeeded from '../media/PermissionNeeded';
import Notice from '../Notice';

const FIXED_IN_SETTINGS = ['location_approximate', 'location_off'];

/** Why the GPS gives nothing and what to do about it, or nothing when all is well. */
export default function LocationProblem({ error, retry }) {
  const { t, describeError } = useTranslator();
  if (!error) return null;
  if (error.code === 'location_denied') return <PermissionNeeded kind="location" onRetry={retry} />;
  return (
    <Notice tone="warning" text={describeError(error)}>
      {openLocationSettings && FIXED_IN_SETTINGS.includes(error.code) && (
        <Button
          variant="secondary"
          title={t('gps.openSettings')}
          onPress={() => openLocationSettings(error).catch(reportError)}
        />
      )}
      <Button variant="secondary" title={t('common.retry')} onPress={retry} />
    </Notice>
  );
}
