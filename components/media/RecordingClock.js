import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import { clockText } from '../../utils/clockText';
import Card from '../Card';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

const TICK_MS = 250;

/** How much of its `limit`, in seconds, a running recording has used. */
export default function RecordingClock({ startedAt, limit, style }) {
  const { t } = useTranslator();
  const [seconds, setSeconds] = useState(0);
  // A screen that went dark would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const tick = () =>
      setSeconds(Math.min(Math.floor((performance.now() - startedAt) / 1000), limit));
    const ticking = setInterval(tick, TICK_MS);
    return () => clearInterval(ticking);
  }, [startedAt, limit]);

  return (
    <Card style={style}>
      <View style={shared.wrap}>
        <Icon name="radio-button-on" color="danger" />
        <Text role="status" variant="strong" color="danger" style={{ flexGrow: 1 }}>
          {t('capture.recording')}
        </Text>
        <Text role="timer">{`${clockText(seconds)} / ${clockText(limit)}`}</Text>
      </View>
      <ProgressBar progress={seconds / limit} label={t('capture.timeUsed')} />
    </Card>
  );
}
