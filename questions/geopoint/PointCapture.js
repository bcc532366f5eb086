import { useState } from 'react';
import Button from '../../components/Button';
import GpsSearch from '../../components/map/GpsSearch';
import MapModal from '../../components/map/MapModal';
import MapView from '../../components/map/MapView';
import Text from '../../components/Text';
import { spendFixes, watchBestFix } from '../../map/bestFix';
import { useLocation } from '../../stores/map/useLocation';
import { useTranslator } from '../../stores/settings';
import PointFacts from './PointFacts';

const placedPoint = (place) => ({
  ...place,
  ...{ accuracy_m: null, altitude_m: null, mocked: false, placed: true },
  time: new Date().toISOString(),
});

/** The GPS runs for as long as this is open. */
export default function PointCapture({ title, allowPlacing, onAccept, onClose }) {
  const { t } = useTranslator();
  const location = useLocation({ watch: watchBestFix });
  const [placed, setPlaced] = useState(null);
  const [following, setFollowing] = useState(true);
  const point = placed ?? location.fix;

  function place(tapped) {
    setPlaced(tapped && placedPoint(tapped));
    setFollowing(!tapped);
  }

  function accept() {
    if (!placed) spendFixes();
    onAccept(point);
  }

  return (
    <MapModal
      title={title}
      onClose={onClose}
      map={
        <MapView
          pin={placed}
          position={location.fix}
          following={following}
          onFollow={setFollowing}
          onTap={allowPlacing ? place : undefined}
        />
      }
      actions={<Button title={t('gps.accept')} disabled={!point} onPress={accept} />}
    >
      {point ? <PointFacts point={point} advice /> : <GpsSearch location={location} />}
      {placed && <Button variant="link" title={t('gps.useGps')} onPress={() => place(null)} />}
      {allowPlacing && !placed && (
        <Text variant="small" color="muted">
          {t('gps.tapToPlace')}
        </Text>
      )}
    </MapModal>
  );
}
