import NumberAnswer from '../../components/answers/NumberAnswer';
import TextValue from '../../components/answers/TextValue';

export default { icon: 'speedometer-outline', Answer: NumberAnswer, Value: TextValue };
