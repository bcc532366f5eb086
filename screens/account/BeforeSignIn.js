import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import InterfaceLanguageSelect from '../../components/settings/InterfaceLanguageSelect';
import { openAfterSignIn } from '../../navigation/linking';
import { useTranslator } from '../../stores/settings';

/** What a link shows to someone signed out. However they sign in, the route `name` opens next. */
export default function BeforeSignIn({ name, params, children }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  useEffect(() => openAfterSignIn({ name, params }), [name, params]);
  return (
    <Screen>
      {children}
      <Button variant="link" title={t('joining.haveAccount')} onPress={navigation.popToTop} />
      <InterfaceLanguageSelect />
    </Screen>
  );
}
