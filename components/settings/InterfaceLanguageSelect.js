import { reportError } from '../../stores/feedback';
import { changeSettings, useSettings, useTranslator } from '../../stores/settings';
import Select from '../Select';

export default function InterfaceLanguageSelect() {
  const { t, language } = useTranslator();
  const languages = useSettings((state) => state.languages);
  const isFromOrg = languages.some(({ code, strings }) => code === language && strings);
  const shippedHint = language === 'en' ? null : t('languages.modelTranslated');
  return (
    <Select
      label={t('languages.interface')}
      hint={isFromOrg ? t('languages.fromOrg') : shippedHint}
      value={language}
      options={languages.map(({ code, name }) => ({ value: code, label: name }))}
      onChange={(ui_lang) => changeSettings({ ui_lang }).catch(reportError)}
    />
  );
}
