import { StyleSheet, View } from 'react-native';
import { useOnline } from '../stores/connection';
import { BAR_TEXT_SCALE, colors, shared, space } from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function OfflineBanner({ text }) {
  if (useOnline()) return null;
  return (
    <View role="status" style={[shared.row, styles.banner]}>
      <Icon name="cloud-offline-outline" size={18} />
      <Text variant="small" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={shared.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    backgroundColor: colors.line,
  },
});
