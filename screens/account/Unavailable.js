import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useTranslator } from '../../stores/settings';

export default function Unavailable({ navigation }) {
  const { t } = useTranslator();
  return (
    <EmptyState
      scroll
      icon="lock-closed-outline"
      title={t('common.unavailableTitle')}
      body={t('common.unavailableBody')}
    >
      <Button title={t('common.goToStart')} onPress={() => navigation.popToTop()} />
    </EmptyState>
  );
}
