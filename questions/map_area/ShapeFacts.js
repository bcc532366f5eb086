import { View } from 'react-native';
import Text from '../../components/Text';
import { measureShape } from '../../functions/engine/geometry.js';
import { areaText, distanceText } from '../../map/wording';
import { useTranslator } from '../../stores/settings';

export default function ShapeFacts({ shape: { points, isLine, invalid } }) {
  const translator = useTranslator();
  const { t, formatNumber } = translator;
  const { area_m2, length_m } = measureShape(points, { isLine });
  const figures = {
    distance: distanceText(length_m, translator),
    corners: formatNumber(points.length),
  };
  const headline = isLine ? t('boundary.length', figures) : areaText(area_m2, translator);
  return (
    <View>
      <Text
        role={invalid ? 'alert' : undefined}
        variant="strong"
        color={invalid ? 'danger' : 'text'}
      >
        {invalid ? t('boundary.crosses') : headline}
      </Text>
      <Text variant="small" color="muted">
        {t(isLine ? 'boundary.points' : 'boundary.perimeter', figures)}
      </Text>
    </View>
  );
}
