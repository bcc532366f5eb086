import { useTranslator } from '../../stores/settings';
import { dateFields } from '../../utils/typedDates';
import DigitFields from './DigitFields';
import PlatformPicker from './PlatformPicker';

/** `value` is Gregorian `YYYY-MM-DD`, or '', or whatever a half-typed date gives. */
export default function DateInput(props) {
  const { value, readOnly, onChange } = props;
  const { t, language } = useTranslator();
  const fields = [
    { name: 'day', label: t('answers.day'), digits: 2 },
    { name: 'month', label: t('answers.month'), digits: 2 },
    { name: 'year', label: t('answers.year'), digits: 4 },
  ];
  return (
    <DigitFields {...props} fields={fields} format={dateFields(language)}>
      {!readOnly && (
        <PlatformPicker
          mode="date"
          icon="calendar-outline"
          label={t('answers.pickDate')}
          value={value}
          onPick={onChange}
        />
      )}
    </DigitFields>
  );
}
