import { View } from 'react-native';
import Text from '../../components/Text';
import { useTranslator } from '../../stores/settings';
import { answerText } from '../answerText';
import { filledRows, headingOf } from './cells';
import TableAnswer from './TableAnswer';

function TableValue({ question, value, definition, language }) {
  const translator = useTranslator();
  const heading = (line) => headingOf(line, language, definition.languages);
  const cellText = ({ column, value }) =>
    answerText({ question: column, value, definition, language }, translator);
  return filledRows(question, value).map(({ row, cells }) => (
    <View key={row.key}>
      <Text variant="strong">{heading(row)}</Text>
      {cells.map((cell) => (
        <Text key={cell.column.key} selectable>{`${heading(cell.column)}: ${cellText(cell)}`}</Text>
      ))}
    </View>
  ));
}

export default {
  icon: 'grid-outline',
  Answer: TableAnswer,
  Value: TableValue,
  isInvalidUntilWhole: true,
};
