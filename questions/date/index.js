import DateInput from '../../components/answers/DateInput';
import TextValue from '../../components/answers/TextValue';

// The date is read back in words, which shows at once if day and month were swapped.
const DateAnswer = (props) => (
  <>
    <DateInput {...props} value={String(props.raw ?? props.value ?? '')} />
    {props.value ? <TextValue question={props.question} value={props.value} /> : null}
  </>
);

export default {
  icon: 'calendar-outline',
  Answer: DateAnswer,
  Value: TextValue,
  isInvalidUntilWhole: true,
};
