import { StyleSheet } from 'react-native';
import { useNodeField } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { TOUCH_TARGET } from '../../theme';
import { nameOfField } from './names';
import Translations from './Translations';

/** A text of the selected node, in every form language. It may hold line breaks. */
export default function TranslatedField({ field }) {
  const { t } = useTranslator();
  const [texts, set] = useNodeField(field);
  return (
    <Translations
      multiline
      name={nameOfField(t, field)}
      texts={texts}
      onChange={(changed, language) => set(changed, `${field}/${language}`)}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: TOUCH_TARGET } });
