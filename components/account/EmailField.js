import { useTranslator } from '../../stores/settings';
import TextField from '../TextField';

export default function EmailField(props) {
  const { t } = useTranslator();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
