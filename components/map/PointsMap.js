import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { boundsAround } from '../../map/geo';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import Dialog from '../Dialog';
import IconButton from '../IconButton';
import Loading from '../Loading';
import MapView from './MapView';
import PointList from './PointList';

/**
 * Points on the map or, by choice or for want of WebGL, in a list. They are undefined while they
 * load. `summary` goes in the bar below, and the children just above that.
 */
export default function PointsMap({ points, describe, onOpen, summary, children, ...mapProps }) {
  const { t, formatNumber } = useTranslator();
  const [isList, setList] = useState(false);
  const [together, setTogether] = useState(null);
  const around = useMemo(() => points && boundsAround(points), [points]);

  function open(point) {
    setTogether(null);
    onOpen(point);
  }

  const listOf = (listed) =>
    listed ? (
      <PointList points={listed} position={mapProps.position} describe={describe} onOpen={open} />
    ) : (
      <Loading />
    );

  return (
    <View style={shared.fill}>
      <View style={isList ? styles.hidden : shared.fill}>
        <MapView
          {...mapProps}
          points={points}
          loading={!points}
          fit={mapProps.fit ?? around}
          asleep={isList || mapProps.asleep}
          fallback={isList ? null : listOf(points)}
          onPick={(picked) => (picked.length > 1 ? setTogether(picked) : open(picked[0]))}
        />
      </View>
      {isList && <View style={shared.fill}>{listOf(points)}</View>}
      {children}
      <View style={[shared.row, styles.bar]}>
        <View style={shared.fill}>{summary}</View>
        <IconButton
          icon={isList ? 'map-outline' : 'list'}
          label={t(isList ? 'map.showMap' : 'map.showList')}
          onPress={() => setList(!isList)}
        />
      </View>
      {together && (
        <Dialog
          scroll={false}
          title={t('map.together', { points: formatNumber(together.length) })}
          onClose={() => setTogether(null)}
        >
          {listOf(together)}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  bar: {
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
});
