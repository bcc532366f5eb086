import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { boundsAround } from '../../map/geo';
import { useField, useForm } from '../../stores/field';
import { useFieldPoints } from '../../stores/map/useFieldPoints';
import { useLocation } from '../../stores/map/useLocation';
import { useTranslator } from '../../stores/settings';
import { space } from '../../theme';
import ErrorNotice from '../ErrorNotice';
import Select from '../Select';
import EntityPanel from './EntityPanel';
import Legend from './Legend';
import LocationProblem from './LocationProblem';
import PointsMap from './PointsMap';

function SurveyFilter({ surveyId, onChange }) {
  const { t } = useTranslator();
  const forms = useField((state) => state.forms);
  if (forms.length < 2) return null;
  const surveys = forms.map(({ survey_id, title }) => ({ value: survey_id, label: title }));
  return (
    <Select
      hideLabel
      label={t('map.survey')}
      value={surveyId}
      options={[{ value: undefined, label: t('map.allSurveys') }, ...surveys]}
      onChange={onChange}
      style={styles.filter}
    />
  );
}

/** The user's work and the entities around them. It opens on `entityId`, if there is one. */
export default function FieldMap({ surveyId, entityId }) {
  const { t, formatMoment } = useTranslator();
  const navigation = useNavigation();
  const active = useIsFocused();
  const location = useLocation({ active });
  const { points, error, retry } = useFieldPoints({ surveyId, active });
  const forms = useField((state) => state.forms);
  const area = useForm(surveyId)?.region?.area?.bounds;
  const [following, setFollowing] = useState(false);
  const entity = useMemo(
    () => points?.find(({ kind, id }) => id === entityId && kind === 'entity'),
    [points, entityId],
  );

  const select = (id) => navigation.setParams({ entityId: id });

  function open({ kind, id, survey_id }) {
    if (kind === 'entity') select(id);
    else if (kind === 'draft')
      navigation.navigate('FormFill', { surveyId: survey_id, draftId: id });
    else navigation.navigate('LocalSubmission', { submissionId: id });
  }

  function filter(chosen) {
    setFollowing(false);
    navigation.setParams({ surveyId: chosen, entityId: undefined });
  }

  function describe({ kind, survey_id, time }) {
    const form = forms.find((each) => each.survey_id === survey_id);
    return [t(`map.kinds.${kind}`), form?.title, time && formatMoment(time)]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      {!entity && <SurveyFilter surveyId={surveyId} onChange={filter} />}
      <ErrorNotice error={error} onRetry={retry} />
      {following && (
        <ScrollView style={styles.problem}>
          <LocationProblem {...location} />
        </ScrollView>
      )}
      <PointsMap
        points={points}
        pin={entity}
        centre={entity}
        area={area}
        position={location.fix}
        fit={entity ? boundsAround([entity]) : undefined}
        fitKey={surveyId ?? 'all'}
        following={following}
        onFollow={setFollowing}
        asleep={!active}
        describe={describe}
        onOpen={open}
        summary={points && <Legend points={points} />}
      >
        {entity && <EntityPanel entity={entity} position={location.fix} onClose={() => select()} />}
      </PointsMap>
    </>
  );
}

const styles = StyleSheet.create({
  filter: { padding: space.xs },
  problem: { flexGrow: 0, maxHeight: '45%' },
});
