import PasswordPrompt from '../../components/account/PasswordPrompt';
import SignOutButton from '../../components/account/SignOutButton';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { LIMITS } from '../../functions/engine/limits.js';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';

export default function Expired({ now, onCheckAgain }) {
  const { t, formatDay } = useTranslator();
  const count = useField((state) => state.unsent);
  return (
    <Screen>
      <Text variant="heading">{t('account.connectOnce')}</Text>
      <Text>{t('account.expiredBody', { days: LIMITS.offlineDays })}</Text>
      <Text variant="strong">{t('account.unsent', { count })}</Text>
      <Notice
        tone="warning"
        icon="calendar-outline"
        text={t('account.deviceDate', { date: formatDay(now) })}
      >
        <Button variant="secondary" title={t('account.checkDate')} onPress={onCheckAgain} />
      </Notice>
      <PasswordPrompt />
      <SignOutButton />
    </Screen>
  );
}
