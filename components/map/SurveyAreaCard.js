import { useState } from 'react';
import { mapbox } from '../../map/mapbox';
import { setRegion, useAreaEstimate } from '../../stores/map/region';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import Card from '../Card';
import Checkbox from '../Checkbox';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';
import AreaChooser from './AreaChooser';
import MapboxChoice, { USUAL_CHOICE } from './MapboxChoice';
import MapSurveyScope from './MapSurveyScope';
import RemoveFromRegionButton from './RemoveFromRegionButton';

export default function SurveyAreaCard({ survey, style }) {
  const { t } = useTranslator();
  const saved = survey.region?.area;
  const [edit, setEdit] = useState(null);
  // An edit lasts until the survey's own area changes, as it does on saving.
  const savedKey = JSON.stringify(saved ?? null);
  if (edit && edit.savedKey !== savedKey) setEdit(null);
  const area = edit?.area ?? saved;
  const estimate = useAreaEstimate(area);
  const saving = useAction(() => setRegion(survey, { area }));

  const change = (changes) => setEdit({ savedKey, area: { mapbox: null, ...area, ...changes } });

  return (
    <Card complete={Boolean(saved) && !edit} style={style}>
      <Text variant="heading">{t('region.area')}</Text>
      <MapSurveyScope survey={survey}>
        <AreaChooser
          area={area}
          fit={area?.bounds ?? survey.region?.file?.tileset.bounds}
          onChoose={(bounds) => change({ bounds })}
        />
      </MapSurveyScope>
      {!mapbox && (
        <Text variant="small" color="muted">
          {t('region.noToken')}
        </Text>
      )}
      {(mapbox || area?.mapbox) && area && (
        <Checkbox
          label={t('region.withMapbox')}
          checked={Boolean(area.mapbox)}
          onChange={(checked) => change({ mapbox: checked ? USUAL_CHOICE : null })}
        />
      )}
      {mapbox && area?.mapbox && (
        <MapboxChoice
          choice={area.mapbox}
          estimate={estimate}
          onChange={(choice) => change({ mapbox: choice })}
        />
      )}
      <ErrorNotice error={saving.error} />
      {edit && <Button title={t('region.saveArea')} busy={saving.busy} onPress={saving.run} />}
      {saved && !edit && (
        <RemoveFromRegionButton survey={survey} part="area" title={t('region.removeArea')} />
      )}
    </Card>
  );
}
