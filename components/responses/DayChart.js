import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { colors, space } from '../../theme';
import Text from '../Text';

const BAR_HEIGHT = 36;

/** A bar for each of the `days`, between its count and its day of the month. */
export default function DayChart({ days }) {
  const { t, formatDay, formatNumber } = useTranslator();
  const most = Math.max(1, ...days.map(({ count }) => count));
  return (
    <View role="group" aria-label={t('responses.byDay')} style={styles.chart}>
      {days.map(({ since, count }) => (
        <View
          key={since}
          accessible
          role="img"
          aria-label={`${formatDay(since)}: ${formatNumber(count)}`}
          style={styles.day}
        >
          {count > 0 && (
            <Text variant="small" numberOfLines={1}>
              {formatNumber(count)}
            </Text>
          )}
          <View style={[styles.bar, { height: Math.ceil((count / most) * BAR_HEIGHT) }]} />
          <Text variant="small" color="muted" style={styles.date}>
            {new Date(since).getDate()}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  day: { flex: 1, maxWidth: 64, alignItems: 'center' },
  bar: { alignSelf: 'stretch', marginHorizontal: space.xs, backgroundColor: colors.link },
  date: { alignSelf: 'stretch', textAlign: 'center', borderTopWidth: 1, borderColor: colors.line },
});
