import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import RecoveryOutcome from '../../components/recovery/RecoveryOutcome';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useTranslator } from '../../stores/settings';
import { useRecovery } from '../../stores/useRecovery';

export default function Recover() {
  const { t } = useTranslator();
  const { backup, outcomes, progress, pick, checking, sending } = useRecovery();
  const damaged = backup?.manifest.damaged.length;

  return (
    <Screen>
      <Card>
        <Text>{t('recovery.intro')}</Text>
        <Button
          variant={backup ? 'secondary' : 'primary'}
          icon="document-attach-outline"
          title={t('recovery.pick')}
          busy={checking.busy}
          disabled={sending.busy}
          onPress={pick}
        />
      </Card>
      <ErrorNotice error={checking.error} />
      {backup && (
        <Card>
          <Text variant="strong">
            {t('recovery.holds', {
              count: backup.records.length,
              name: backup.manifest.owner_name,
            })}
          </Text>
          {damaged > 0 && (
            <Notice tone="warning" text={t('recovery.damaged', { total: damaged })} />
          )}
          {sending.busy && <ProgressBar progress={progress} label={t('recovery.recover')} />}
          <ErrorNotice error={sending.error} />
          {outcomes ? (
            <RecoveryOutcome outcomes={outcomes} />
          ) : (
            <Button
              title={t('recovery.recover')}
              busy={sending.busy}
              disabled={!backup.records.length}
              onPress={sending.run}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
