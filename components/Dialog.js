import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useTranslator } from '../stores/settings';
import { BAR_TEXT_SCALE, colors, RADIUS, shared, space } from '../theme';
import IconButton from './IconButton';
import Text from './Text';
import { useCoveredEdges } from './useCoveredEdges';
import { useModalTurn } from './useModalTurn';

/** Open for as long as it is rendered. iOS shows one at a time, so close it before the next. */
export default function Dialog({ title, onClose, actions, width = 480, scroll = true, children }) {
  const { t } = useTranslator();
  const screen = useWindowDimensions();
  // The library's own `avoidKeyboard` does nothing on Android.
  const { top, bottom } = useCoveredEdges();
  if (!useModalTurn()) return null;

  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={1}
      backdropTransitionInTiming={1}
      backdropOpacity={0.5}
      deviceWidth={screen.width}
      deviceHeight={screen.height}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={[styles.modal, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}
    >
      <View style={[styles.dialog, { maxWidth: width }]}>
        <View style={[shared.row, styles.header]}>
          <Text variant="heading" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={shared.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        ) : (
          <View style={[shared.shrink, styles.body]}>{children}</View>
        )}
        {actions && <View style={[shared.wrap, styles.actions]}>{actions}</View>}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: space.lg },
  dialog: {
    width: '100%',
    alignSelf: 'center',
    maxHeight: '90%',
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  header: { paddingStart: space.lg, paddingEnd: space.xs, paddingTop: space.xs },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  actions: { justifyContent: 'flex-end', padding: space.lg, paddingTop: 0 },
});
