import { useNavigation } from '@react-navigation/native';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import MyInvitations from './MyInvitations';
import MyRequests from './MyRequests';
import WithServerSignIn from './WithServerSignIn';

export default function WaysToJoin() {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <WithServerSignIn>
      <MyRequests />
      <MyInvitations />
      <Button
        variant="secondary"
        icon="qr-code-outline"
        title={t('joining.withCode')}
        onPress={() => navigation.navigate('Join')}
      />
    </WithServerSignIn>
  );
}
