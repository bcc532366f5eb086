import { metresBetween } from '../functions/engine/geometry.js';
import { directionTo } from './geo';

const METRES_A_KILOMETRE = 1000;
const SQUARE_METRES_A_HECTARE = 10_000;

export const coordinatesText = ({ lat, lon }) => `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

export const distanceText = (metres, { t, formatNumber }) =>
  metres < METRES_A_KILOMETRE
    ? `${formatNumber(Math.round(metres))} ${t('map.metres')}`
    : `${formatNumber(metres / METRES_A_KILOMETRE)} ${t('map.kilometres')}`;

export const accuracyText = ({ accuracy_m }, translator) =>
  translator.t('gps.accuracy', { distance: distanceText(Math.ceil(accuracy_m), translator) });

export const areaText = (squareMetres, { t, formatNumber, formatHundredths }) =>
  t('boundary.area', {
    metres: formatNumber(Math.round(squareMetres)),
    hectares: formatHundredths(squareMetres / SQUARE_METRES_A_HECTARE),
  });

export function wayText(from, to, translator) {
  const { degrees, point } = directionTo(from, to);
  return translator.t('map.way', {
    distance: distanceText(metresBetween(from, to), translator),
    direction: translator.t(`map.compass.${point}`),
    degrees,
  });
}
