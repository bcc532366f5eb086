import { StyleSheet } from 'react-native';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';

/** Takes back an answer that cannot be erased by typing. */
export default function ClearButton({ value, readOnly, onChange }) {
  const { t } = useTranslator();
  if (readOnly || value === null || value === undefined) return null;
  return (
    <Button
      variant="link"
      title={t('answers.clear')}
      onPress={() => onChange(null)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
