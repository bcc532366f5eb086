import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

/** A column of the builder that scrolls by itself. */
export default function Pane(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ body: { gap: space.xl, padding: space.lg } });
