import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import InlineMap from '../../components/map/InlineMap';
import LocationProblem from '../../components/map/LocationProblem';
import RemoveAnswerButton from '../../components/map/RemoveAnswerButton';
import { boundsAround } from '../../map/geo';
import { useLocationAccess } from '../../stores/map/useLocation';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import BoundaryEditor from './BoundaryEditor';
import ShapeFacts from './ShapeFacts';
import { useShape } from './useShape';

export default function AreaAnswer({ question, raw, value, label, readOnly, onChange }) {
  const { t } = useTranslator();
  const access = useLocationAccess();
  const [isEditing, setEditing] = useState(false);
  // A half-walked boundary has no value yet.
  const shape = useShape(question, raw?.points ? raw : value);
  const isBegun = shape.points.length > 0;
  const begin = t(shape.isLine ? 'boundary.beginLine' : 'boundary.begin');

  function close() {
    setEditing(false);
    access.retry();
  }

  return (
    <View style={shared.stack}>
      {isBegun && !isEditing && (
        <>
          <InlineMap shape={shape} fit={boundsAround(shape.points)} />
          <ShapeFacts shape={shape} />
        </>
      )}
      {!readOnly && (
        <>
          <View style={shared.row}>
            <Button
              variant="secondary"
              icon="map-outline"
              title={isBegun ? t('boundary.edit') : begin}
              onPress={() => setEditing(true)}
              style={shared.fill}
            />
            {isBegun && <RemoveAnswerButton label={t('boundary.remove')} onChange={onChange} />}
          </View>
          <LocationProblem {...access} />
        </>
      )}
      {isEditing && (
        <BoundaryEditor title={label} shape={shape} onChange={onChange} onClose={close} />
      )}
    </View>
  );
}
