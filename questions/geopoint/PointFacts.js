import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { LIMITS } from '../../functions/engine/limits.js';
import { accuracyText, coordinatesText } from '../../map/wording';
import { useTranslator } from '../../stores/settings';
import { shared, space } from '../../theme';

/** With `advice`, a poor accuracy also says what to do about it. */
export default function PointFacts({ point, advice }) {
  const translator = useTranslator();
  const { t, formatNumber } = translator;
  const isPoor = point.accuracy_m > LIMITS.gpsAccuracyMetres;
  return (
    <View style={styles.facts}>
      <Text selectable variant="strong">
        {coordinatesText(point)}
      </Text>
      <View style={shared.wrap}>
        {Number.isFinite(point.accuracy_m) && (
          <Badge
            tone={isPoor ? 'warning' : 'success'}
            icon={isPoor ? 'warning' : 'locate'}
            text={accuracyText(point, translator)}
          />
        )}
        {Number.isFinite(point.altitude_m) && (
          <Badge text={t('gps.altitude', { metres: formatNumber(Math.round(point.altitude_m)) })} />
        )}
        {point.placed && <Badge tone="info" icon="hand-left-outline" text={t('gps.placed')} />}
        {point.mocked && <Badge tone="danger" icon="alert-circle" text={t('gps.mocked')} />}
      </View>
      {advice && isPoor && (
        <Notice tone="warning" text={t('gps.poor', { limit: LIMITS.gpsAccuracyMetres })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.xs } });
