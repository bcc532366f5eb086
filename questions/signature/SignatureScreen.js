import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import FullScreen from '../../components/media/FullScreen';
import Text from '../../components/Text';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import SignaturePad from './SignaturePad';

/** Fills the screen, so that whoever is handed the phone sees no other answer. */
export default function SignatureScreen({ title, busy, onCapture, onClose }) {
  const { t } = useTranslator();
  const pad = useRef(null);
  const [strokes, setStrokes] = useState([]);
  const isBlank = strokes.length === 0;
  const save = () => busy || onCapture(pad.current.toFile());

  return (
    <FullScreen title={title} onClose={isBlank ? onClose : save}>
      <View style={styles.desk}>
        <Text color="muted" style={styles.hint}>
          {t('capture.signHere')}
        </Text>
        <SignaturePad
          ref={pad}
          label={t('capture.pad')}
          strokes={strokes}
          setStrokes={setStrokes}
        />
      </View>
      <View style={[shared.wrap, shared.column, styles.actions]}>
        <Button
          variant="secondary"
          title={t('capture.clear')}
          disabled={isBlank || busy}
          onPress={() => setStrokes([])}
          style={styles.action}
        />
        <Button
          title={t('common.done')}
          disabled={isBlank}
          busy={busy}
          onPress={save}
          style={styles.action}
        />
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, gap: space.sm, padding: space.sm, backgroundColor: colors.ground },
  hint: { textAlign: 'center' },
  actions: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  action: { flexGrow: 1 },
});
