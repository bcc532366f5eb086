import { StyleSheet } from 'react-native';
import { colors, RADIUS } from '../../theme';
import { useIsWide } from '../useIsWide';
import MapView from './MapView';

/** A map inside a page that scrolls. It zooms by its buttons and leaves swipes to the page. */
export default function InlineMap(props) {
  return (
    <MapView interactive={false} style={[styles.map, useIsWide() && styles.wide]} {...props} />
  );
}

const styles = StyleSheet.create({
  map: { height: 168, borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS },
  wide: { height: 260 },
});
