import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { hasPlace } from '../../map/geo';
import { useResponsePoints } from '../../stores/map/useResponsePoints';
import { useTranslator } from '../../stores/settings';
import { useMemberNames } from '../../stores/useMemberNames';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';
import MapSurveyScope from './MapSurveyScope';
import PointsMap from './PointsMap';

export default function ResponsePoints({ survey, selection }) {
  const { t, formatMoment, formatNumber } = useTranslator();
  const navigation = useNavigation();
  const { nameOf } = useMemberNames();
  const { data: responses, error, retry } = useResponsePoints(selection);
  const points = useMemo(
    () =>
      responses
        ?.filter(hasPlace)
        .map((response) => ({ ...response, kind: 'synced' }))
        .sort((a, b) => b.time - a.time),
    [responses],
  );
  if (error) return <ErrorNotice error={error} onRetry={retry} />;

  const summary =
    points &&
    t(responses.length ? 'map.located' : 'map.noResponses', {
      located: formatNumber(points.length),
      responses: formatNumber(responses.length),
    });
  return (
    <MapSurveyScope survey={survey}>
      <PointsMap
        points={points}
        area={survey.region?.area?.bounds}
        fitKey={selection}
        describe={({ member_id, time }) => `${nameOf(member_id)} · ${formatMoment(time)}`}
        onOpen={({ id }) =>
          navigation.navigate('ResponseDetail', { surveyId: survey.id, submissionId: id })
        }
        summary={
          <Text role="status" variant="small">
            {summary}
          </Text>
        }
      />
    </MapSurveyScope>
  );
}
