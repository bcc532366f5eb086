import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useDirection, useTranslator } from '../../stores/settings';
import { BAR_TEXT_SCALE, colors, shared, space } from '../../theme';
import Direction from '../Direction';
import IconButton from '../IconButton';
import Text from '../Text';

/** Covers the whole screen for as long as it is rendered. */
export default function FullScreen({ title, onClose, children }) {
  const { t } = useTranslator();
  const direction = useDirection();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.screen}>
          <Direction direction={direction} style={shared.fill}>
            <View style={[shared.row, styles.header]}>
              <Text
                variant="strong"
                numberOfLines={2}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                style={shared.fill}
              >
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </Direction>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  header: { padding: space.xs, paddingStart: space.lg },
});
