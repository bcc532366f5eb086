import { StyleSheet, View } from 'react-native';
import { labelOf } from '../../questions/choices';
import { useTranslator } from '../../stores/settings';
import { space } from '../../theme';
import ChoiceImage from '../media/ChoiceImage';
import Text from '../Text';
import ChoiceRow from './ChoiceRow';
import ChoiceSearch from './ChoiceSearch';
import ClearButton from './ClearButton';

const MOST_ROWS = 12;

const needsSearch = ({ appearance = '' }, choices) =>
  choices.length > MOST_ROWS || /\b(minimal|autocomplete|search)\b/.test(appearance);

// A baseline's choice may have left the list since.
const chosenAmong = (choices, value) =>
  [value ?? []]
    .flat()
    .map((one) => choices.find((choice) => choice.value === one) ?? { value: one });

/** One choice, or with `multiple` several: as rows if they are few, and else behind a search. */
export default function ChoiceAnswer({ multiple, ...props }) {
  const { question, value, choices, label, readOnly, onChange } = props;
  const { t } = useTranslator();
  const chosen = chosenAmong(choices, value);

  if (!choices.length && !readOnly) return <Text color="muted">{t('answers.noChoices')}</Text>;

  function choose(choice) {
    if (!multiple) return onChange(choice.value);
    const others = (value ?? []).filter((other) => other !== choice.value);
    return onChange(chosen.includes(choice) ? others : [...others, choice.value]);
  }

  const renderChoice = (choice, key, afterPress) => (
    <ChoiceRow
      key={key}
      role={multiple ? 'checkbox' : 'radio'}
      label={labelOf(choice, props)}
      picture={
        choice.image_key ? <ChoiceImage imageKey={choice.image_key} style={styles.picture} /> : null
      }
      checked={chosen.includes(choice)}
      disabled={readOnly}
      onPress={() => {
        choose(choice);
        afterPress?.();
      }}
    />
  );

  const searched = !readOnly && needsSearch(question, choices);
  const rows = readOnly || (searched && multiple) ? chosen : searched ? [] : choices;
  return (
    <View style={styles.list}>
      {searched && (
        <ChoiceSearch {...props} multiple={multiple} chosen={chosen} renderChoice={renderChoice} />
      )}
      {rows.length > 0 && (
        <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.list}>
          {rows.map((choice, index) => renderChoice(choice, index))}
        </View>
      )}
      {!multiple && <ClearButton {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm }, picture: { width: 96 } });
