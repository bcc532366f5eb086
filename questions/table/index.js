import { View } from 'react-native';
import Text from '../../components/Text';
import { useTranslator } from '../../stores/settings';
import { tableInWords } from '../answerText';
import TableAnswer from './TableAnswer';

function TableValue(answer) {
  return tableInWords(answer, useTranslator()).map(({ name, cells }, index) => (
    <View key={index}>
      <Text variant="strong">{name}</Text>
      <Text selectable>{cells.map((cell) => cell.join(': ')).join('\n')}</Text>
    </View>
  ));
}

export default {
  icon: 'grid-outline',
  Answer: TableAnswer,
  Value: TableValue,
  isInvalidUntilWhole: true,
};
