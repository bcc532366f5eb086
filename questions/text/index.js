import TypedAnswer from '../../components/answers/TypedAnswer';
import Text from '../../components/Text';

function TextAnswer(props) {
  const { appearance = '' } = props.question;
  const input = {
    multiline: /\bmultiline\b/.test(appearance),
    inputMode: /\bnumbers\b/.test(appearance) ? 'numeric' : 'text',
  };
  return <TypedAnswer {...props} input={input} />;
}

const WholeText = ({ value }) => <Text selectable>{String(value)}</Text>;

export default { icon: 'text-outline', Answer: TextAnswer, Value: WholeText };
