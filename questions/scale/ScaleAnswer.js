import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import ClearButton from '../../components/answers/ClearButton';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useTextScale } from '../../components/useTextScale';
import { useTranslator } from '../../stores/settings';
import { colors, shared, TOUCH_TARGET, typography } from '../../theme';
import { stopsOf } from './stops';

// The slider builds a list of its notches, and no thumb can tell more than these apart.
const MOST_NOTCHES = 1000;
const KEY_MOVES = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

const CHARACTERS_ACROSS = 12;

/** The values under the slider: all if they fit, and else its two ends. */
function marksOf({ last, valueAt }, textScale) {
  const first = Array.from({ length: Math.min(last, CHARACTERS_ACROSS) + 1 }, (_, at) =>
    valueAt(at),
  );
  return first.join('').length * textScale <= CHARACTERS_ACROSS
    ? first
    : [valueAt(0), valueAt(last)];
}

export default function ScaleAnswer(props) {
  const { question, value, label, readOnly, onChange } = props;
  const { t } = useTranslator();
  const { last, valueAt, stopOf } = stopsOf(question);
  const isSet = typeof value === 'number';
  const stop = isSet ? stopOf(value) : -1;
  const notches = Math.min(last, MOST_NOTCHES) || 1;
  const stopsPerNotch = last / notches || 1;
  const reading = isSet ? String(value) : t('answers.notSet');

  const marks = marksOf({ last, valueAt }, useTextScale());

  const move = (stops) => onChange(valueAt(stop + stops));
  const slide = (notch) => onChange(valueAt(notch * stopsPerNotch));

  function moveByKey(event) {
    if (readOnly || !KEY_MOVES[event.key]) return;
    event.preventDefault();
    move(KEY_MOVES[event.key]);
  }

  const stepper = (icon, name, stops) => (
    <IconButton
      icon={icon}
      label={name}
      disabled={readOnly}
      onPress={() => move(stops)}
      style={styles.stepper}
    />
  );

  return (
    <View dir="ltr" style={styles.scale}>
      <View style={[shared.row, styles.spread]}>
        {stepper('remove', t('answers.lower'), -1)}
        <Text color={isSet ? 'text' : 'muted'} style={[shared.shrink, isSet && typography.title]}>
          {reading}
        </Text>
        {stepper('add', t('answers.higher'), 1)}
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={notches}
        aria-valuenow={Math.round(Math.max(stop, 0) / stopsPerNotch)}
        aria-valuetext={reading}
        tabIndex={0}
        onKeyDown={moveByKey}
        tapToSeek
        disabled={readOnly}
        step={1}
        maximumValue={notches}
        value={Math.max(stop, 0) / stopsPerNotch}
        onValueChange={slide}
        onSlidingComplete={slide}
        minimumTrackTintColor={colors.success}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={isSet ? colors.success : colors.outline}
        style={styles.slider}
      />
      <View aria-hidden style={[shared.row, styles.spread]}>
        {marks.map((mark, index) => (
          <Text key={index} color="muted" style={styles.mark}>
            {mark}
          </Text>
        ))}
      </View>
      <ClearButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { width: '100%' },
  spread: { justifyContent: 'space-between' },
  stepper: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  mark: { minWidth: 20, textAlign: 'center' },
  slider: { height: TOUCH_TARGET },
});
