import { useState } from 'react';
import { LIMITS } from '../../functions/engine/limits.js';
import { addPack } from '../../stores/map/packs';
import { useAreaEstimate } from '../../stores/map/region';
import { useLocation } from '../../stores/map/useLocation';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Screen from '../Screen';
import TextField from '../TextField';
import AreaChooser from './AreaChooser';
import LocationProblem from './LocationProblem';
import MapboxChoice, { USUAL_CHOICE } from './MapboxChoice';

/** An area of the user's own choosing, fetched from Mapbox. */
export default function NewPackForm({ onAdded }) {
  const { t, formatBytes } = useTranslator();
  const [area, setArea] = useState(null);
  const [name, setName] = useState('');
  const [following, setFollowing] = useState(false);
  const location = useLocation({ active: following });
  const estimate = useAreaEstimate(area);
  const size = estimate.data && formatBytes(estimate.data.bytes);
  const adding = useAction(() => addPack(name.trim() || t('packs.unnamed'), area).then(onAdded));

  function choose(bounds) {
    setFollowing(false);
    setArea({ mapbox: USUAL_CHOICE, ...area, bounds });
  }

  return (
    <Screen
      footer={
        <Button
          title={size ? t('packs.downloadSize', { size }) : t('packs.download')}
          disabled={!size}
          busy={adding.busy}
          onPress={adding.run}
        />
      }
    >
      <LocationProblem {...location} />
      <AreaChooser
        area={area}
        position={location.fix}
        following={following}
        onFollow={setFollowing}
        onChoose={choose}
      />
      {area && (
        <>
          <MapboxChoice
            choice={area.mapbox}
            estimate={estimate}
            onChange={(mapbox) => setArea({ ...area, mapbox })}
          />
          <TextField
            label={t('packs.name')}
            placeholder={t('packs.unnamed')}
            maxLength={LIMITS.nameLength}
            value={name}
            onChangeText={setName}
          />
        </>
      )}
      <ErrorNotice error={adding.error} />
    </Screen>
  );
}
