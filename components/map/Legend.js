import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARK_KINDS } from '../../map/marks';
import { useTranslator } from '../../stores/settings';
import { BAR_TEXT_SCALE, shared, space } from '../../theme';
import Text from '../Text';
import Mark from './Mark';

/** Names and counts the kinds of point that are there. */
export default memo(function Legend({ points }) {
  const { t, formatNumber } = useTranslator();
  const counts = {};
  for (const { kind } of points) counts[kind] = (counts[kind] ?? 0) + 1;
  if (!points.length) {
    return (
      <Text variant="small" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {t('map.noPoints')}
      </Text>
    );
  }
  return (
    <View style={[shared.wrap, styles.legend]}>
      {MARK_KINDS.filter((kind) => counts[kind]).map((kind) => (
        <View key={kind} style={[shared.row, styles.entry]}>
          <Mark kind={kind} size={16} />
          <Text
            variant="small"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >{`${t(`map.kinds.${kind}`)} ${formatNumber(counts[kind])}`}</Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { columnGap: space.md, rowGap: 0 },
  entry: { gap: space.xs },
});
