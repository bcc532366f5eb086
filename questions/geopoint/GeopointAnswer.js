import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import LocationProblem from '../../components/map/LocationProblem';
import PinMap from '../../components/map/PinMap';
import RemoveAnswerButton from '../../components/map/RemoveAnswerButton';
import { useLocationAccess } from '../../stores/map/useLocation';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import PointCapture from './PointCapture';
import PointFacts from './PointFacts';

export default function GeopointAnswer({ question, value, label, readOnly, onChange }) {
  const { t } = useTranslator();
  const access = useLocationAccess();
  const [isCapturing, setCapturing] = useState(false);

  function close() {
    setCapturing(false);
    access.retry();
  }

  function accept(point) {
    onChange(point);
    close();
  }

  return (
    <View style={shared.stack}>
      {value && !isCapturing && <PinMap point={value} />}
      {value && <PointFacts point={value} advice={!readOnly} />}
      {!readOnly && (
        <>
          <LocationProblem {...access} />
          <View style={shared.row}>
            <Button
              variant="secondary"
              icon="locate"
              title={t(value ? 'gps.recordAgain' : 'gps.record')}
              onPress={() => setCapturing(true)}
              style={shared.fill}
            />
            {value && <RemoveAnswerButton label={t('gps.remove')} onChange={onChange} />}
          </View>
        </>
      )}
      {isCapturing && (
        <PointCapture
          title={label}
          allowPlacing={question.allow_placing}
          onAccept={accept}
          onClose={close}
        />
      )}
    </View>
  );
}
