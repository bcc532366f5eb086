import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { colors, RADIUS, shared } from '../../theme';
import Button from '../Button';
import Text from '../Text';
import { useIsWide } from '../useIsWide';
import MapView from './MapView';

/** The user frames an area by moving the map. Other props go to the MapView. */
export default function AreaChooser({ area, onChoose, ...mapProps }) {
  const { t } = useTranslator();
  const [inView, setInView] = useState(null);
  const isWide = useIsWide();
  return (
    <View style={shared.stack}>
      <MapView
        area={area?.bounds}
        fit={area?.bounds}
        liveStyle={area?.mapbox?.style ?? 'streets'}
        onMove={setInView}
        style={[styles.map, isWide && styles.wide]}
        {...mapProps}
      />
      <Text variant="small" color="muted">
        {t('region.frameHint')}
      </Text>
      <Button
        variant="secondary"
        icon="scan"
        title={t('region.useView')}
        disabled={!inView}
        onPress={() => onChoose(inView)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS },
  wide: { height: 340 },
});
