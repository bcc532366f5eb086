import { ScrollView, StyleSheet } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { TOUCH_TARGET } from '../../theme';
import Checkbox from '../Checkbox';
import Field from '../Field';

/** `value` lists the ids of the ticked surveys. */
export default function SurveyChecklist({ surveys, value, onChange }) {
  const { t } = useTranslator();
  return (
    <Field label={t('team.surveys')} hint={surveys.length ? null : t('team.noSurveys')}>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.list}>
        {surveys.map(({ id, title }) => (
          <Checkbox
            key={id}
            label={title}
            checked={value.includes(id)}
            onChange={(isOn) => onChange(isOn ? [...value, id] : value.filter((had) => had !== id))}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

// Half a row shows that there are more.
const styles = StyleSheet.create({ list: { maxHeight: 4.5 * TOUCH_TARGET } });
