import ChoiceAnswer from '../../components/answers/ChoiceAnswer';
import TextValue from '../../components/answers/TextValue';

const MultiAnswer = (props) => <ChoiceAnswer {...props} multiple />;

export default { icon: 'checkbox-outline', Answer: MultiAnswer, Value: TextValue };
