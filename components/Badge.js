import { StyleSheet, View } from 'react-native';
import { RADIUS, space, tones } from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ text, tone = 'neutral', icon }) {
  const { color, background } = tones[tone];
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: RADIUS,
  },
  text: { flexShrink: 1 },
});
