import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { colors, RADIUS } from '../../theme';
import CameraScreen from './CameraScreen';

/** Open for as long as it is rendered. `onScan(text)` is called once for a code held in view. */
export default function BarcodeScanner({ title, onScan, onClose }) {
  const { t } = useTranslator();
  const lastCode = useRef(null);

  function report(code) {
    if (!code || code === lastCode.current) return;
    lastCode.current = code;
    onScan(code);
  }

  return (
    <CameraScreen
      title={title ?? t('capture.scan')}
      mode="barcode"
      onScan={report}
      onClose={onClose}
    >
      <View style={styles.target} />
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 240,
    height: 200,
    maxHeight: '100%',
    alignSelf: 'center',
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: RADIUS,
  },
});
