import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';
import Text from '../../components/Text';
import { accuracyText } from '../../map/wording';
import { useTranslator } from '../../stores/settings';
import { WALKING_ACCURACY_METRES } from './useBoundary';

/** Passes on each fix while it is shown, and keeps the screen on, since the GPS stops with it. */
export default function Walking({ fix, onStep }) {
  const translator = useTranslator();
  const step = useEffectEvent(onStep);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (fix) step(fix);
  }, [fix]);

  if (!fix) return null;
  const isWeak = fix.accuracy_m > WALKING_ACCURACY_METRES;
  return (
    <Text variant="label" color={isWeak ? 'warning' : 'success'}>
      {translator.t(isWeak ? 'boundary.weakSignal' : 'boundary.recording', {
        accuracy: accuracyText(fix, translator),
      })}
    </Text>
  );
}
