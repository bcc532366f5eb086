import { millisecondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import Card from '../Card';
import Text from '../Text';

/** Who collected a submission, and when. */
export default function ResponseFacts({ submission, nameOf }) {
  const { t, formatMoment, formatNumber } = useTranslator();
  const { id, member_id, version, started_at, finalized_at, synced_at } = submission;
  const minutes = (Date.parse(finalized_at) - Date.parse(started_at)) / millisecondsInMinute;
  const facts = [
    [t('responses.enumerator'), nameOf(member_id)],
    [t('responses.started'), formatMoment(started_at)],
    [t('responses.finalized'), formatMoment(finalized_at)],
    [t('responses.duration'), t('responses.minutes', { shown: formatNumber(minutes) })],
    [t('responses.received'), formatMoment(synced_at)],
    [t('responses.version'), version],
    [t('responses.id'), id],
  ];
  return (
    <Card>
      {facts.map(([label, value]) => (
        <View key={label} role="group" aria-label={label}>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}
