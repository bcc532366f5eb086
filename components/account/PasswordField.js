import { useState } from 'react';
import { useTranslator } from '../../stores/settings';
import IconButton from '../IconButton';
import TextField from '../TextField';

export default function PasswordField(props) {
  const { t } = useTranslator();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      label={t('account.password')}
      secureTextEntry={!isShown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      end={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? t('account.hideTyped') : t('account.showTyped')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
