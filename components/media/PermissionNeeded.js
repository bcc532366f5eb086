import { useState } from 'react';
import { openSettings } from '../../device/permissions';
import { reportError } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import Notice from '../Notice';
import Text from '../Text';

/** `kind` is 'camera', 'microphone' or 'location'. `onRetry` asks the system again. */
export default function PermissionNeeded({ kind, onRetry }) {
  const { t } = useTranslator();
  const [showsWay, setShowsWay] = useState(false);
  return (
    <Notice tone="warning" icon="lock-closed" text={t('permission.needed')}>
      <Text variant="small" aria-live="polite">
        {showsWay ? t('permission.browserWay') : t(`permission.why.${kind}`)}
      </Text>
      <Button
        variant="secondary"
        icon="settings-outline"
        title={t('permission.openSettings')}
        onPress={() => (openSettings ? openSettings().catch(reportError) : setShowsWay(true))}
      />
      {onRetry && <Button variant="link" title={t('permission.askAgain')} onPress={onRetry} />}
    </Notice>
  );
}
