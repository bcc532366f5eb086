import { useNavigation } from '@react-navigation/native';
import { useField } from '../../stores/field';
import { useMember, useSession } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { useWrongTime } from '../../stores/useWrongTime';
import PasswordPrompt from '../account/PasswordPrompt';
import Button from '../Button';
import Notice from '../Notice';

/** What the enumerator must know before going on. None of it stops the work. */
export default function HomeNotices() {
  const { t, formatMoment } = useTranslator();
  const navigation = useNavigation();
  const needsPassword = useSession((state) => state.needsPassword);
  const isRemoved = useMember()?.status === 'removed';
  const wrongTime = useWrongTime();
  const count = useField((state) => state.damaged.length);

  return (
    <>
      {needsPassword && <PasswordPrompt />}
      {isRemoved && <Notice tone="warning" text={t('field.removed')} />}
      {wrongTime !== null && (
        <Notice
          tone="warning"
          icon="time-outline"
          text={t('field.wrongClock', { time: formatMoment(wrongTime) })}
        />
      )}
      {count > 0 && (
        <Notice tone="danger" text={t('field.damagedCount', { count })}>
          <Button
            variant="secondary"
            title={t('field.showDamaged')}
            onPress={() => navigation.navigate('Outbox')}
          />
        </Notice>
      )}
    </>
  );
}
