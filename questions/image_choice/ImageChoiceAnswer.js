import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ChoiceRow from '../../components/answers/ChoiceRow';
import ClearButton from '../../components/answers/ClearButton';
import InBatches from '../../components/answers/InBatches';
import ChoiceImage from '../../components/media/ChoiceImage';
import { useTextScale } from '../../components/useTextScale';
import { space } from '../../theme';
import { labelOf } from '../choices';

// Below this width, counted at the normal size of text, two labels side by side would break.
const TWO_TILES = 240;

export default function ImageChoiceAnswer(props) {
  const { value, choices, label, readOnly, onChange } = props;
  const fitsTwo = useWindowDimensions().width / useTextScale() >= TWO_TILES;
  const renderChoice = (choice, index) => (
    <ChoiceRow
      key={index}
      role="radio"
      label={labelOf(choice, props)}
      picture={choice.image_key ? <ChoiceImage imageKey={choice.image_key} /> : null}
      checked={choice.value === value}
      disabled={readOnly}
      onPress={() => onChange(choice.value)}
      style={[styles.tile, fitsTwo && styles.half]}
    />
  );
  return (
    <>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        <InBatches items={choices} size={30} renderItem={renderChoice} />
      </View>
      <ClearButton {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  tile: { width: '100%', justifyContent: 'flex-start', padding: space.sm },
  half: { width: '48.5%' },
});
