import { StyleSheet, View } from 'react-native';
import { useResponseTally } from '../../stores/responses/useResponseTally';
import { useTranslator } from '../../stores/settings';
import { space } from '../../theme';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';
import { useIsWide } from '../useIsWide';
import DayChart from './DayChart';

const NARROW_CHART_DAYS = 4;

/** The total, the time of the newest response, and the chart by day. */
export default function ResponseSummary({ selection, latest }) {
  const { t, formatNumber, formatDay } = useTranslator();
  const { total, days, error, retry } = useResponseTally(selection, latest);
  const isWide = useIsWide();
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  return (
    <Card style={styles.card}>
      <View style={styles.total}>
        <Text variant={isWide ? 'heading' : 'strong'}>
          {total === undefined
            ? t('responses.counting')
            : t('responses.total', { count: total, shown: formatNumber(total) })}
        </Text>
        <Text variant="small" color="muted">
          {t('responses.latest', { day: formatDay(latest.rows[0].synced_at) })}
        </Text>
      </View>
      {days && <DayChart days={isWide ? days : days.slice(-NARROW_CHART_DAYS)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as with its chart, so that the table stays put when the counts come.
  card: { minHeight: 100, flexDirection: 'row', gap: space.lg, paddingVertical: space.sm },
  total: { maxWidth: '45%', justifyContent: 'center' },
});
