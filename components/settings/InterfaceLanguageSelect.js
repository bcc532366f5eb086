import { isShipped } from '../../locales';
import { reportError } from '../../stores/feedback';
import { changeSettings, useSettings, useTranslator } from '../../stores/settings';
import Select from '../Select';

export default function InterfaceLanguageSelect({ hideLabel }) {
  const { t, language } = useTranslator();
  const languages = useSettings((state) => state.languages);
  // An org may have corrected only a few strings of ours, so the warning stays.
  const shippedHint = language === 'en' ? null : t('languages.modelTranslated');
  return (
    <Select
      hideLabel={hideLabel}
      label={t('languages.interface')}
      hint={isShipped(language) ? shippedHint : t('languages.fromOrg')}
      value={language}
      options={languages.map(({ code, name }) => ({ value: code, label: name }))}
      onChange={(ui_lang) => changeSettings({ ui_lang }).catch(reportError)}
    />
  );
}
