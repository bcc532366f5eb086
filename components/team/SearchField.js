import { StyleSheet } from 'react-native';
import { useTranslator } from '../../stores/settings';
import TextField from '../TextField';

export default function SearchField({ value, onChange }) {
  const { t } = useTranslator();
  return (
    <TextField
      hideLabel
      label={t('team.search')}
      placeholder={t('common.search')}
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      style={styles.search}
    />
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, width: 200 } });
