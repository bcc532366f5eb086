import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import { useFieldErrors } from '../../components/account/useFieldErrors';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import InterfaceLanguageSelect from '../../components/settings/InterfaceLanguageSelect';
import Text from '../../components/Text';
import { signIn } from '../../stores/account';
import { useOnline } from '../../stores/connection';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import { BAR_TEXT_SCALE, shared, space } from '../../theme';

export default function SignIn({ navigation }) {
  const { t } = useTranslator();
  const online = useOnline();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const { run, busy, error } = useAction(() => signIn(email, password));
  const errors = useFieldErrors(error);

  return (
    <SafeAreaView edges={['top']} style={shared.fill}>
      <Screen>
        <View style={styles.form}>
          <View style={styles.brand}>
            <Image source={require('../../assets/logo.png')} aria-hidden style={styles.logo} />
            <Text variant="title" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.centered}>
              {t('common.appName')}
            </Text>
            <Text color="muted" style={styles.centered}>
              {t('account.tagline')}
            </Text>
          </View>
          <EmailField error={errors.email} value={email} onChangeText={setEmail} />
          <PasswordField
            error={errors.password}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={run}
          />
          {online ? (
            <ErrorNotice error={errors.other} />
          ) : (
            <Notice tone="warning" icon="cloud-offline-outline" text={t('account.connectOnce')} />
          )}
          <Button title={t('account.signIn')} busy={busy} onPress={run} />
          <Button
            variant="secondary"
            title={t('account.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="link"
            title={t('account.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
          <InterfaceLanguageSelect hideLabel />
        </View>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 400, margin: 'auto', gap: space.md },
  brand: { alignItems: 'center' },
  logo: { width: 48, height: 48, marginBottom: space.sm, borderRadius: space.md },
  centered: { textAlign: 'center' },
});
