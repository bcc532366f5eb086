import TextValue from '../../components/answers/TextValue';
import ScaleAnswer from './ScaleAnswer';

export default { icon: 'options-outline', Answer: ScaleAnswer, Value: TextValue };
