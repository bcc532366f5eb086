import { HeaderBackButton } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { useTranslator } from '../stores/settings';

/** The stack's own back button names itself in English on the web. */
export default function WebBackButton({ canGoBack, ...props }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  if (!canGoBack) return null;
  return (
    <HeaderBackButton
      {...props}
      accessibilityLabel={t('common.backTo', { title: props.label })}
      onPress={navigation.goBack}
    />
  );
}
