import { View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Badge from '../Badge';
import Text from '../Text';

/** A titled part of a pane. */
export default function Part({ title, count, children }) {
  const { formatNumber } = useTranslator();
  return (
    <View role="group" aria-label={title} style={shared.stack}>
      <View style={shared.row}>
        <Text variant="heading" style={shared.shrink}>
          {title}
        </Text>
        {count > 0 && <Badge text={formatNumber(count)} />}
      </View>
      {children}
    </View>
  );
}
