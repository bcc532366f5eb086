import { useMemo } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { metresBetween } from '../../functions/engine/geometry.js';
import { coordinatesText, wayText } from '../../map/wording';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space, TOUCH_TARGET } from '../../theme';
import Text from '../Text';
import Mark from './Mark';

// About 11 m. The rows hold still until the user has really moved.
const coarse = (degrees) => degrees && Number(degrees.toFixed(4));

const nearestFirst = (points, from) =>
  points
    .map((point) => [metresBetween(from, point), point])
    .sort(([a], [b]) => a - b)
    .map(([, point]) => point);

/** Points as rows, nearest first when there is a `position`. `describe` gives a row's second line. */
export default function PointList({ points, position, describe, onOpen }) {
  const translator = useTranslator();
  const [lat, lon] = [coarse(position?.lat), coarse(position?.lon)];
  const rows = useMemo(
    () => (lat === undefined ? points : nearestFirst(points, { lat, lon })),
    [points, lat, lon],
  );

  const renderItem = ({ item }) => (
    <Pressable
      role="button"
      onPress={() => onOpen(item)}
      style={({ pressed }) => [shared.row, styles.row, pressed && shared.pressed]}
    >
      <Mark kind={item.kind} />
      <View style={shared.fill}>
        <Text variant="strong" numberOfLines={2}>
          {item.label || coordinatesText(item)}
        </Text>
        {position && <Text variant="small">{wayText(position, item, translator)}</Text>}
        <Text variant="small" color="muted">
          {describe(item)}
        </Text>
      </View>
    </Pressable>
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={({ kind, id }) => `${kind} ${id}`}
      renderItem={renderItem}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
});
