import { StyleSheet, View } from 'react-native';
import { showJoinCode } from '../../../functions/contract/joinCode.js';
import { useTranslator } from '../../../stores/settings';
import Text from '../../Text';
import QrCode from './QrCode';

/** A code in its three forms: to scan, to type and to open. */
export default function CodeFace({ code, link, size }) {
  const { t } = useTranslator();
  return (
    <View style={styles.face}>
      <QrCode text={link} size={size} label={t('team.codes.qr')} />
      <Text selectable variant="strong" style={{ fontSize: size / 7, lineHeight: size / 5 }}>
        {showJoinCode(code)}
      </Text>
      <Text selectable variant="small" color="muted" style={styles.link}>
        {link}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center' },
  link: { maxWidth: '100%', textAlign: 'center' },
});
