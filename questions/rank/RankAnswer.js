import { StyleSheet, View } from 'react-native';
import ChoiceRow from '../../components/answers/ChoiceRow';
import InBatches from '../../components/answers/InBatches';
import Text from '../../components/Text';
import { useTranslator } from '../../stores/settings';
import { colors, space } from '../../theme';
import { labelOf } from '../choices';

const Place = ({ place }) => (
  <View style={[styles.place, place > 0 && styles.taken]}>
    <Text variant="strong" color="card">
      {place || ' '}
    </Text>
  </View>
);

/** Choices are ranked by tapping them in order, so the list's own order is never an answer. */
export default function RankAnswer(props) {
  const { raw, choices, label, readOnly, onChange } = props;
  const { t } = useTranslator();
  const offered = new Set(choices.map(({ value }) => value));
  const order = [raw ?? []].flat().filter((value) => offered.has(value));

  function renderChoice(choice, index) {
    const place = order.indexOf(choice.value) + 1;
    const name = labelOf(choice, props);
    const others = order.filter((value) => value !== choice.value);
    return (
      <ChoiceRow
        key={index}
        role="checkbox"
        label={name}
        aria-label={place ? `${place}. ${name}` : name}
        mark={<Place place={place} />}
        checked={place > 0}
        disabled={readOnly}
        onPress={() => onChange(place ? others : [...order, choice.value])}
      />
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.list}>
      <Text variant="small" color="muted">
        {t('answers.rankHint')}
      </Text>
      <InBatches items={choices} renderItem={renderChoice} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  place: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: 14,
  },
  taken: { borderColor: colors.success, backgroundColor: colors.success },
});
