import { View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

/** The `progress` of a `useLongAction`, or nothing when it is not running. */
export default function WorkProgress({ progress }) {
  const { t, formatNumber } = useTranslator();
  if (!progress) return null;
  const { done, total } = progress;
  const label = t('team.progress', { done: formatNumber(done), total: formatNumber(total) });
  return (
    <View>
      <Text variant="small">{label}</Text>
      <ProgressBar progress={done / total} label={label} />
    </View>
  );
}
