import { StyleSheet, View } from 'react-native';
import { MEASURES } from '../../stores/builder/kinds';
import { useSelected } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import { EXAMPLES } from './names';
import ValueField from './ValueField';

export const nameOfBound = (t, type, bound) =>
  t(`builder.bounds.${MEASURES[type]}.${bound}`, {
    defaults: [{ scope: `builder.bounds.moment.${bound}` }],
  });

/** The minimum and maximum of the selected question, in the words of its type. */
export default function RangeFields({ placeholders }) {
  const { t } = useTranslator();
  const type = useSelected('type');
  return (
    <View style={[shared.row, styles.range]}>
      {['min', 'max'].map((bound) => (
        <ValueField
          key={bound}
          numeric
          field={bound}
          label={nameOfBound(t, type, bound)}
          placeholder={placeholders ? String(placeholders[bound]) : EXAMPLES[MEASURES[type]]}
          style={shared.fill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ range: { alignItems: 'flex-start' } });
