import { StyleSheet, View } from 'react-native';
import { MAPBOX_STYLES } from '../../functions/contract/region.js';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import ErrorNotice from '../ErrorNotice';
import Select from '../Select';
import Text from '../Text';

const ZOOMS = [10, 12, 14, 16, 18];

export const USUAL_CHOICE = { style: 'streets', max_zoom: 14 };

/** The kind and detail of a Mapbox pack, with the `estimate` of its size from useAreaEstimate. */
export default function MapboxChoice({ choice, estimate, onChange }) {
  const { t, formatBytes, formatNumber } = useTranslator();
  const zooms = ZOOMS.filter((zoom) => zoom <= MAPBOX_STYLES[choice.style].max_zoom);
  const { data, error, retry } = estimate;
  return (
    <>
      <View style={shared.wrap}>
        <Select
          label={t('region.style')}
          value={choice.style}
          options={Object.keys(MAPBOX_STYLES).map((value) => ({
            value,
            label: t(`region.styles.${value}`),
          }))}
          onChange={(style) =>
            onChange({ style, max_zoom: Math.min(choice.max_zoom, MAPBOX_STYLES[style].max_zoom) })
          }
          style={styles.select}
        />
        <Select
          label={t('region.detail')}
          value={choice.max_zoom}
          options={zooms.map((value) => ({ value, label: t(`region.zooms.z${value}`) }))}
          onChange={(max_zoom) => onChange({ ...choice, max_zoom })}
          style={styles.select}
        />
      </View>
      {error ? (
        <ErrorNotice error={error} onRetry={error.name === 'Refusal' ? undefined : retry} />
      ) : (
        <Text role="status" variant="strong">
          {data
            ? t('region.estimate', {
                size: formatBytes(data.bytes),
                tiles: formatNumber(data.tiles),
              })
            : t('region.estimating')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ select: { flexGrow: 1, flexBasis: 200 } });
