import { useTranslator } from '../../stores/settings';
import { timeFields } from '../../utils/typedDates';
import DigitFields from './DigitFields';
import PlatformPicker from './PlatformPicker';

/** `value` is `HH:mm`, or '', or whatever a half-typed time gives. */
export default function TimeInput(props) {
  const { value, readOnly, onChange } = props;
  const { t } = useTranslator();
  const fields = [
    { name: 'hour', label: t('answers.hour'), digits: 2 },
    { name: 'minute', label: t('answers.minute'), digits: 2 },
  ];
  return (
    <DigitFields {...props} fields={fields} format={timeFields}>
      {!readOnly && (
        <PlatformPicker
          mode="time"
          icon="time-outline"
          label={t('answers.pickTime')}
          value={value}
          onPick={onChange}
        />
      )}
    </DigitFields>
  );
}
