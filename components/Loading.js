import { ActivityIndicator, View } from 'react-native';
import { useTranslator } from '../stores/settings';
import { colors, shared } from '../theme';

export default function Loading() {
  const { t } = useTranslator();
  return (
    <View style={shared.centered}>
      <ActivityIndicator size="large" color={colors.muted} aria-label={t('common.loading')} />
    </View>
  );
}
