import { View } from 'react-native';
import { useFill } from '../../stores/fill/context';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import { languageName } from '../../utils/languages';
import ChoiceRow from '../answers/ChoiceRow';
import Dialog from '../Dialog';

export default function LanguageDialog() {
  const { t } = useTranslator();
  const { definition, language, setLanguage, closeDialog } = useFill('language');

  function choose(chosen) {
    setLanguage(chosen);
    closeDialog();
  }

  return (
    <Dialog title={t('fill.language')} onClose={closeDialog}>
      <View role="radiogroup" aria-label={t('fill.language')} style={shared.stack}>
        {definition.languages.map((code) => (
          <ChoiceRow
            key={code}
            role="radio"
            label={languageName(code)}
            checked={code === language}
            onPress={() => choose(code)}
          />
        ))}
      </View>
    </Dialog>
  );
}
