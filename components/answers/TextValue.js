import { answerText } from '../../questions/answerText';
import { useTranslator } from '../../stores/settings';
import Text from '../Text';

/** The read-only view of every answer that words can tell. */
export default function TextValue(answer) {
  return <Text selectable>{answerText(answer, useTranslator())}</Text>;
}
