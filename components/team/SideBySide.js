import { StyleSheet, View } from 'react-native';
import { shared, space } from '../../theme';
import { useIsWide } from '../useIsWide';

/** A `side` panel and a table, in a screen that scrolls. On a phone one is above the other. */
export default function SideBySide({ side, tableFirst, children }) {
  const wide = useIsWide();
  return (
    <View style={[styles.both, wide ? styles.beside : tableFirst && styles.reversed]}>
      <View style={[shared.stack, wide && styles.side]}>{side}</View>
      <View style={[shared.stack, wide ? styles.wideTable : styles.table]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { gap: space.lg },
  beside: { flexDirection: 'row' },
  side: { width: 360 },
  reversed: { flexDirection: 'column-reverse' },
  table: { height: 380 },
  wideTable: { flex: 1, height: 560 },
});
