import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Text from './Text';

/** A control with its label above, and its hint and error below. */
export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
