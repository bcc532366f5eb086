import { StyleSheet, View } from 'react-native';
import { RADIUS, shared, space, tones } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** A coloured message. Its children, such as a button, go below the text. */
export default function Notice({ text, tone = 'info', icon, style, children }) {
  const look = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: look.background }, style]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} style={shared.row}>
        <Icon name={icon ?? look.icon} color={look.color} />
        <Text color={look.color} style={shared.fill}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: RADIUS },
});
