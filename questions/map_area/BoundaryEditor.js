import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import GpsSearch from '../../components/map/GpsSearch';
import MapModal from '../../components/map/MapModal';
import MapView from '../../components/map/MapView';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { boundsAround } from '../../map/geo';
import { accuracyText } from '../../map/wording';
import { useLocation } from '../../stores/map/useLocation';
import { useTranslator } from '../../stores/settings';
import { shared, space } from '../../theme';
import ShapeFacts from './ShapeFacts';
import { useBoundary } from './useBoundary';
import Walking from './Walking';

const Action = (props) => <Button variant="secondary" style={styles.action} {...props} />;

export default function BoundaryEditor({ title, shape, onChange, onClose }) {
  const translator = useTranslator();
  const { t } = translator;
  const location = useLocation();
  const boundary = useBoundary(shape.points, onChange);
  const [firstBounds] = useState(() => boundsAround(shape.points));
  const [following, setFollowing] = useState(!firstBounds);
  const [isWalking, setWalking] = useState(false);
  const drawn = useMemo(() => ({ ...shape, editable: !isWalking }), [shape, isWalking]);
  const { fix } = location;

  function tap(place) {
    setFollowing(false);
    boundary.add(place);
  }

  function toggleWalking() {
    setWalking(!isWalking);
    setFollowing(!isWalking);
  }

  const map = (
    <MapView
      shape={drawn}
      fit={firstBounds}
      position={fix}
      following={following}
      onFollow={setFollowing}
      onTap={isWalking ? undefined : tap}
      onCornerMove={boundary.move}
    />
  );
  const actions = (
    <View style={shared.wrap}>
      <Action
        icon={isWalking ? 'pause' : 'walk'}
        title={t(isWalking ? 'boundary.pause' : 'boundary.walk')}
        onPress={toggleWalking}
      />
      <Action
        icon="pin"
        title={t('boundary.addHere')}
        disabled={!fix}
        onPress={() => boundary.addFix(fix)}
      />
      <Action
        icon="arrow-undo"
        title={t('boundary.undo')}
        disabled={!shape.points.length}
        onPress={boundary.undo}
      />
      <Action
        variant="primary"
        title={t('common.done')}
        disabled={shape.invalid}
        onPress={onClose}
      />
    </View>
  );

  return (
    <MapModal title={title} onClose={onClose} map={map} actions={actions}>
      {!boundary.isSaved && <Notice tone="danger" text={t('boundary.notSaved')} />}
      <ShapeFacts shape={shape} />
      {isWalking ? (
        <>
          <Walking fix={fix} onStep={boundary.walkTo} />
          <GpsSearch location={location} />
        </>
      ) : (
        <Text variant="small" color="muted">
          {`${t('boundary.hint')}\n${fix ? accuracyText(fix, translator) : t('gps.noFix')}`}
        </Text>
      )}
    </MapModal>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm },
});
