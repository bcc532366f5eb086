import { Platform } from 'react-native';
import { useFill } from '../../stores/fill/context';
import { useTranslator } from '../../stores/settings';
import { languageName } from '../../utils/languages';
import Dialog from '../Dialog';
import Select from '../Select';

export default function LanguageDialog() {
  const { t } = useTranslator();
  const { definition, language, setLanguage, closeDialog } = useFill('language');

  function choose(chosen) {
    setLanguage(chosen);
    // The iPhone's wheel reports each language at which it pauses.
    if (Platform.OS !== 'ios') closeDialog();
  }

  return (
    <Dialog title={t('fill.language')} onClose={closeDialog}>
      <Select
        hideLabel
        label={t('fill.language')}
        value={language}
        options={definition.languages.map((value) => ({ value, label: languageName(value) }))}
        onChange={choose}
      />
    </Dialog>
  );
}
