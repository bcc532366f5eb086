import { INTERFACE_LANGUAGES } from '../../locales';
import { reportError } from '../../stores/feedback';
import { changeSettings, useTranslator } from '../../stores/settings';
import Select from '../Select';

export default function InterfaceLanguageSelect() {
  const { t, language } = useTranslator();
  return (
    <Select
      label={t('languages.interface')}
      hint={language === 'en' ? null : t('languages.modelTranslated')}
      value={language}
      options={INTERFACE_LANGUAGES.map(({ code, name }) => ({ value: code, label: name }))}
      onChange={(ui_lang) => changeSettings({ ui_lang }).catch(reportError)}
    />
  );
}
