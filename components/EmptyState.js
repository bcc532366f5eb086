import { ScrollView, StyleSheet, View } from 'react-native';
import { shared } from '../theme';
import Icon from './Icon';
import Text from './Text';

/**
 * Says why there is nothing here. Its children are the buttons for what to do next. Set `scroll`
 * where nothing around it scrolls, since large text may not fit.
 */
export default function EmptyState({ icon, title, body, role, scroll, children }) {
  const content = (
    <View role={role} style={shared.centered}>
      <Icon name={icon} size={48} color="muted" />
      {title ? (
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
      ) : null}
      {body ? (
        <Text color="muted" style={styles.text}>
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
  return scroll ? <ScrollView contentContainerStyle={styles.grow}>{content}</ScrollView> : content;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  text: { maxWidth: 440, textAlign: 'center' },
});
