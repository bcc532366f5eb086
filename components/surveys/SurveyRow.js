import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { useResponseCount } from '../../stores/surveys';
import { shared, space } from '../../theme';
import Card from '../Card';
import IconButton from '../IconButton';
import Text from '../Text';
import { useIsWide } from '../useIsWide';
import SurveyStatusBadge from './SurveyStatusBadge';

function ResponseCount({ survey }) {
  const { t, formatNumber } = useTranslator();
  const { count, error } = useResponseCount(survey);
  if (error) return <Text color="muted">{t('surveys.countUnknown')}</Text>;
  if (count === undefined) return null;
  return <Text>{t('surveys.responses', { count, number: formatNumber(count) })}</Text>;
}

/** `onMore` is given to those who may change the survey. */
export default function SurveyRow({ survey, onMore }) {
  const { t, formatDay } = useTranslator();
  const navigation = useNavigation();
  const wide = useIsWide();
  const { id, title, status, current_version: version } = survey;
  const facts = [
    version > 0 && t('surveys.version', { version }),
    survey.is_monitoring && t('surveys.monitoring'),
    t('surveys.created', { day: formatDay(survey.created_at) }),
  ];
  const firstTab = onMore && status === 'draft' ? 'FormBuilder' : 'Responses';

  return (
    <Card role="group" aria-label={title} style={[shared.row, styles.card]}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate(firstTab, { surveyId: id })}
        style={({ pressed }) => [shared.fill, shared.wrap, styles.main, pressed && shared.pressed]}
      >
        <View style={styles.title}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={wide && styles.status}>
          <SurveyStatusBadge status={status} />
        </View>
        <View style={wide && styles.count}>
          <ResponseCount survey={survey} />
        </View>
        {wide && (
          <Text variant="strong" color="link">
            {t('common.open')}
          </Text>
        )}
      </Pressable>
      {onMore && (
        <IconButton
          icon="ellipsis-vertical"
          label={t('surveys.more', { title })}
          onPress={() => onMore(survey)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  main: { paddingHorizontal: space.lg, paddingVertical: space.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  status: { minWidth: 110 },
  count: { minWidth: 140 },
});
