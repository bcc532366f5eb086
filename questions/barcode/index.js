import { useState } from 'react';
import { View } from 'react-native';
import TypedAnswer from '../../components/answers/TypedAnswer';
import BarcodeScanner from '../../components/media/BarcodeScanner';
import CaptureButton from '../../components/media/CaptureButton';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import text from '../text';

function Answer(props) {
  const { t } = useTranslator();
  const [isScanning, setScanning] = useState(false);
  const input = { placeholder: t('capture.typeCode'), autoCapitalize: 'none' };

  function take(code) {
    setScanning(false);
    props.onChange(code);
  }

  return (
    <View style={shared.stack}>
      {!props.readOnly && (
        <CaptureButton
          mode="barcode"
          icon="barcode-outline"
          title={t('capture.scan')}
          aria-label={t('capture.actionFor', { action: t('capture.scan'), question: props.label })}
          onStart={() => setScanning(true)}
        />
      )}
      <TypedAnswer {...props} autoFocus={false} input={input} />
      {isScanning && (
        <BarcodeScanner title={props.label} onScan={take} onClose={() => setScanning(false)} />
      )}
    </View>
  );
}

export default { icon: 'barcode-outline', Answer, Value: text.Value };
