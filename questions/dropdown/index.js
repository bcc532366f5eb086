import ChoiceAnswer from '../../components/answers/ChoiceAnswer';
import TextValue from '../../components/answers/TextValue';

export default { icon: 'radio-button-on-outline', Answer: ChoiceAnswer, Value: TextValue };
