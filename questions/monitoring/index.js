import TextValue from '../../components/answers/TextValue';
import TypedAnswer from '../../components/answers/TypedAnswer';

const INPUT = { autoCapitalize: 'words' };

const MonitoringAnswer = (props) => <TypedAnswer {...props} input={INPUT} />;

export default { icon: 'repeat-outline', Answer: MonitoringAnswer, Value: TextValue };
