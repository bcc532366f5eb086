import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { useOrgCounts } from '../../stores/team/org';
import { shared, typography } from '../../theme';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';

export default function OrgCounts() {
  const { t, formatNumber } = useTranslator();
  const { data, error, retry } = useOrgCounts();
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  return (
    <Card style={shared.wrap}>
      {['members', 'surveys', 'responses'].map((kind) => (
        <View key={kind} accessible style={styles.count}>
          <Text style={typography.title}>{data ? formatNumber(data[kind]) : '…'}</Text>
          <Text variant="small" color="muted">
            {t(`org.counts.${kind}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, alignItems: 'center' } });
