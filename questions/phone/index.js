import TextValue from '../../components/answers/TextValue';
import TypedAnswer from '../../components/answers/TypedAnswer';

const INPUT = { inputMode: 'tel', dir: 'ltr' };

const PhoneAnswer = (props) => <TypedAnswer {...props} input={INPUT} />;

export default {
  icon: 'call-outline',
  Answer: PhoneAnswer,
  Value: TextValue,
  isInvalidUntilWhole: true,
};
