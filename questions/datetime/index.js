import DateInput from '../../components/answers/DateInput';
import TextValue from '../../components/answers/TextValue';
import TimeInput from '../../components/answers/TimeInput';
import { dateTimeFields } from '../../utils/typedDates';

function DateTimeAnswer({ autoFocus, onSubmit, ...props }) {
  const { question, raw, value, onChange } = props;
  const parts = dateTimeFields.split(String(raw ?? value ?? ''));
  const half = (name) => ({
    ...props,
    value: parts[name],
    onChange: (text) => onChange(dateTimeFields.join({ ...parts, [name]: text })),
  });
  return (
    <>
      <DateInput {...half('date')} autoFocus={autoFocus} />
      <TimeInput {...half('time')} onSubmit={onSubmit} />
      {value ? <TextValue question={question} value={value} /> : null}
    </>
  );
}

export default {
  icon: 'calendar-number-outline',
  Answer: DateTimeAnswer,
  Value: TextValue,
  isInvalidUntilWhole: true,
};
