import { StyleSheet, View } from 'react-native';
import InBatches from '../../components/answers/InBatches';
import Card from '../../components/Card';
import Field from '../../components/Field';
import Text from '../../components/Text';
import { useTextScale } from '../../components/useTextScale';
import { choicesOf, TYPES } from '../../functions/engine/index.js';
import { space } from '../../theme';
import { labelOf } from '../choices';
import { CELL_TYPES } from './cellTypes';
import { cellOf, withCell } from './cells';

const NUMBER_WIDTH = 120;

const isNumber = ({ type }) => type === 'integer' || type === 'decimal';
// While one cell holds bad text the table has no value, but what was picked must stay in view.
const isPicked = ({ type }) => TYPES[type].hasChoices || type === 'scale';

/** Each row is a card that holds its cells, so that any table fits the narrowest phone. */
export default function TableAnswer(props) {
  const { question, raw, value, definition, language, languages, invalidCell } = props;
  const narrow = { flexGrow: 1, flexShrink: 1, flexBasis: NUMBER_WIDTH * useTextScale() };

  function renderCell(row, column) {
    const { Answer } = CELL_TYPES[column.type];
    const heading = labelOf(column, props);
    return (
      <Field
        key={column.key}
        label={column.required ? `${heading}\u00A0*` : heading}
        style={isNumber(column) ? narrow : styles.wide}
      >
        <Answer
          question={column}
          label={`${labelOf(row, props)}: ${heading}`}
          raw={cellOf(raw, row, column)}
          value={cellOf(isPicked(column) ? raw : value, row, column)}
          choices={TYPES[column.type].hasChoices ? choicesOf(definition, column) : undefined}
          language={language}
          languages={languages}
          fillText={props.fillText}
          invalid={invalidCell?.row === row.key && invalidCell.column === column.key}
          readOnly={props.readOnly}
          onChange={(typed) => props.onChange(withCell(raw, row, column, typed))}
        />
      </Field>
    );
  }

  const renderRow = (row) => (
    <Card key={row.key} style={styles.row}>
      <Text variant="strong">{labelOf(row, props)}</Text>
      <View style={styles.cells}>{question.columns.map((column) => renderCell(row, column))}</View>
    </Card>
  );

  return <InBatches items={question.rows} renderItem={renderRow} />;
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  wide: { flexGrow: 2, flexShrink: 1, flexBasis: 260 },
});
