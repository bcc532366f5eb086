import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import IconButton from '../components/IconButton';
import { useTranslator } from '../stores/settings';
import { space } from '../theme';

/** On the web the stack's own back button is small, and names itself in English. */
export default function WebBackButton({ canGoBack, label }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  if (!canGoBack) return <View style={styles.margin} />;
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.backTo', { title: label })}
      onPress={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({ margin: { width: space.md } });
