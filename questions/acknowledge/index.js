import ChoiceRow from '../../components/answers/ChoiceRow';
import TextValue from '../../components/answers/TextValue';
import { useTranslator } from '../../stores/settings';

function AcknowledgeAnswer({ value, readOnly, onChange }) {
  const { t } = useTranslator();
  return (
    <ChoiceRow
      role="checkbox"
      label={t('answers.confirmed')}
      checked={Boolean(value)}
      disabled={readOnly}
      onPress={() => onChange(value ? null : 'OK')}
    />
  );
}

export default { icon: 'checkmark-done-outline', Answer: AcknowledgeAnswer, Value: TextValue };
