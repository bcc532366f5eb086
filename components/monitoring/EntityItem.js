import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { v4 as uuid } from 'uuid';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Badge from '../Badge';
import Card from '../Card';
import CardButton from '../field/CardButton';
import IconButton from '../IconButton';
import Text from '../Text';

function EntityItem({ surveyId, entity }) {
  const { t, formatDay } = useTranslator();
  const navigation = useNavigation();
  const { id: entityId, label, lat, visit_count, last_visit_at, unsent } = entity;
  // A visit that was begun is carried on, so that one visit does not become two.
  const draftId = useField(
    ({ drafts }) => drafts.find(({ entity_id }) => entity_id === entityId)?.id,
  );
  const visit = () =>
    navigation.navigate('FormFill', { surveyId, entityId, draftId: draftId ?? uuid() });

  return (
    <Card role="article" style={shared.row}>
      <CardButton onPress={visit} end={false} style={shared.fill}>
        <Text variant="strong">{label || t('monitoring.unnamed')}</Text>
        <Text variant="small" color="muted">
          {`${t('monitoring.visits', { count: visit_count })} · ${t('monitoring.lastVisit', { date: formatDay(last_visit_at) })}`}
        </Text>
        {draftId && <Badge tone="info" icon="create-outline" text={t('monitoring.begun')} />}
        {unsent && (
          <Badge tone="warning" icon="cloud-upload-outline" text={t('monitoring.unsent')} />
        )}
      </CardButton>
      {lat !== null && (
        <IconButton
          icon="map-outline"
          label={t('monitoring.onMap')}
          onPress={() => navigation.navigate('Map', { surveyId, entityId })}
        />
      )}
    </Card>
  );
}

export default memo(EntityItem);
