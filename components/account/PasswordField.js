import { useTranslator } from '../../stores/settings';
import TextField from '../TextField';

export default function PasswordField(props) {
  const { t } = useTranslator();
  return (
    <TextField
      label={t('account.password')}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      enterKeyHint="go"
      {...props}
    />
  );
}
