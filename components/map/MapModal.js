import { ScrollView, StyleSheet, View } from 'react-native';
import { shared, space } from '../../theme';
import FullScreen from '../media/FullScreen';

/** A `map` that fills the screen, above a panel of readings (its children) and `actions`. */
export default function MapModal({ title, onClose, map, actions, children }) {
  return (
    <FullScreen title={title} onClose={onClose}>
      <View style={styles.map}>{map}</View>
      <View style={[shared.column, styles.panel]}>
        <ScrollView contentContainerStyle={styles.readings}>{children}</ScrollView>
        {actions}
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 168 },
  panel: { flexShrink: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  readings: { gap: space.xs },
});
