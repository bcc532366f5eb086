import TextValue from '../../components/answers/TextValue';
import TypedAnswer from '../../components/answers/TypedAnswer';

const INPUT = { inputMode: 'email', autoCapitalize: 'none', dir: 'ltr' };

const EmailAnswer = (props) => <TypedAnswer {...props} input={INPUT} />;

export default {
  icon: 'mail-outline',
  Answer: EmailAnswer,
  Value: TextValue,
  isInvalidUntilWhole: true,
};
