import NumberAnswer from '../../components/answers/NumberAnswer';
import TextValue from '../../components/answers/TextValue';

export default { icon: 'keypad-outline', Answer: NumberAnswer, Value: TextValue };
