import { reportError } from '../../stores/feedback';
import { useField } from '../../stores/field';
import { changeSettings, useSettings, useTranslator } from '../../stores/settings';
import { languageName } from '../../utils/languages';
import Select from '../Select';

/** Offers the languages of the forms on this device. */
export default function FormLanguageSelect() {
  const { t } = useTranslator();
  const chosen = useSettings((state) => state.form_lang);
  const forms = useField((state) => state.forms);
  const codes = new Set([...forms.flatMap(({ languages }) => languages), chosen].filter(Boolean));
  return (
    <Select
      label={t('settings.formLanguage')}
      hint={t('settings.formLanguageHint')}
      value={chosen}
      options={[
        { value: null, label: t('settings.sameAsInterface') },
        ...[...codes].map((code) => ({
          value: code,
          label: languageName(code),
        })),
      ]}
      onChange={(form_lang) => changeSettings({ form_lang }).catch(reportError)}
    />
  );
}
