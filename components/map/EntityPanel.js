import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { wayText } from '../../map/wording';
import { useForm } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';
import Text from '../Text';

/** Stays beside the map, so that the user can watch the distance shrink on the way there. */
export default function EntityPanel({ entity, position, onClose }) {
  const translator = useTranslator();
  const { t, formatDay, formatNumber } = translator;
  const navigation = useNavigation();
  const { id: entityId, survey_id: surveyId, label, visit_count, last_visit_at } = entity;
  const form = useForm(surveyId);
  const visits = [
    t('map.visits', { visits: formatNumber(visit_count) }),
    last_visit_at && t('map.lastVisit', { day: formatDay(last_visit_at) }),
  ];

  return (
    <ScrollView style={styles.panel} contentContainerStyle={[shared.column, styles.content]}>
      <View style={shared.row}>
        <Text variant="heading" numberOfLines={2} style={shared.fill}>
          {label}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      </View>
      <Text>{position ? wayText(position, entity, translator) : t('gps.noFix')}</Text>
      <Text variant="small" color="muted">
        {visits.filter(Boolean).join(' · ')}
      </Text>
      {form?.can_start && (
        <Button
          title={t('map.startVisit')}
          onPress={() => navigation.navigate('FormFill', { surveyId, draftId: uuid(), entityId })}
          style={styles.start}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    maxHeight: '55%',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  close: { marginEnd: -space.sm },
  start: { marginTop: space.sm },
});
