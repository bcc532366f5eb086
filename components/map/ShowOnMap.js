import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import MapModal from './MapModal';
import MapView from './MapView';

/** An answer in words, with its map on request: a sheet of answers may hold hundreds. */
export default function ShowOnMap({ children, ...mapProps }) {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      {children}
      <Button
        variant="link"
        icon="map-outline"
        title={t('map.showOnMap')}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <MapModal
          title={t('map.title')}
          map={<MapView {...mapProps} />}
          onClose={() => setOpen(false)}
        >
          {children}
        </MapModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
