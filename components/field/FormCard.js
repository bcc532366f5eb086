import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { colors, RADIUS, shared, TOUCH_TARGET } from '../../theme';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';
import Text from '../Text';
import CardButton from './CardButton';
import Readiness from './Readiness';

const useCount = (list, surveyId) =>
  useField((state) => state[list].filter(({ survey_id }) => survey_id === surveyId).length);

function Heading({ form }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { survey_id: surveyId, title, version, is_monitoring } = form;
  if (!form.can_start) return <Text variant="strong">{title}</Text>;

  const open = () =>
    is_monitoring
      ? navigation.navigate('Entities', { surveyId })
      : navigation.navigate('FormFill', { surveyId, draftId: uuid() });
  const mark = (
    <View style={styles.mark}>
      <Icon name={is_monitoring ? 'list' : 'add'} size={28} color="onAccent" />
    </View>
  );
  return (
    <CardButton onPress={open} end={mark}>
      <Text variant="strong">{title}</Text>
      <Text variant="small" color="muted">
        {`${t(is_monitoring ? 'field.chooseEntity' : 'field.newInterview')} · ${t('field.version', { version })}`}
      </Text>
    </CardButton>
  );
}

export default function FormCard({ form }) {
  const { t, formatNumber } = useTranslator();
  const navigation = useNavigation();
  const { survey_id: surveyId, status, collected, target, too_new } = form;
  const drafts = useCount('drafts', surveyId);
  const unsent = useCount('outbox', surveyId);
  const tally = t(target ? 'field.collectedOf' : 'field.collected', {
    collected: formatNumber(collected),
    target: formatNumber(target),
  });

  return (
    <Card role="group" aria-label={form.title} complete={Boolean(target) && collected >= target}>
      <Heading form={form} />
      {status === 'published' ? (
        <Readiness form={form} />
      ) : (
        <Badge
          icon="lock-closed"
          text={t(status === 'closed' ? 'field.closed' : 'field.withdrawn')}
        />
      )}
      {too_new && status === 'published' ? (
        <Notice tone="warning" text={t('field.appTooOld', too_new)} />
      ) : null}
      <View style={[shared.wrap, styles.figures]}>
        <Text variant="small">{tally}</Text>
        {unsent > 0 && (
          <Text variant="label" color="warning">
            {t('field.unsent', { count: unsent })}
          </Text>
        )}
      </View>
      {target ? <ProgressBar progress={collected / target} label={tally} /> : null}
      {drafts > 0 && (
        <CardButton onPress={() => navigation.navigate('Drafts', { surveyId })}>
          <Text variant="strong" color="link">
            {t('field.drafts', { count: drafts })}
          </Text>
        </CardButton>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.accent,
  },
  figures: { justifyContent: 'space-between' },
});
