import { ActivityIndicator, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { colors, shared } from '../../theme';
import Text from '../Text';
import LocationProblem from './LocationProblem';

/** The state of `useLocation` for as long as it has no fix. */
export default function GpsSearch({ location }) {
  const { t } = useTranslator();
  if (location.fix) return null;
  if (location.error) return <LocationProblem {...location} />;
  return (
    <View role="status" style={shared.row}>
      <ActivityIndicator aria-hidden color={colors.muted} />
      <Text style={shared.fill}>{t('gps.searching')}</Text>
    </View>
  );
}
