import { StyleSheet, View } from 'react-native';
import { shared } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** Says why there is nothing here. Its children are the buttons for what to do next. */
export default function EmptyState({ icon, title, body, children, ...props }) {
  return (
    <View style={shared.centered} {...props}>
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
}

const styles = StyleSheet.create({ text: { maxWidth: 440, textAlign: 'center' } });
