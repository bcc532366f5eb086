import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../functions/contract/people.js';
import { space } from '../../theme';
import Text from '../Text';

export default function PersonName({ person }) {
  const name = nameOf(person);
  return (
    <View style={styles.lines}>
      <Text variant="strong" numberOfLines={1}>
        {name}
      </Text>
      {person.email && person.email !== name ? (
        <Text variant="small" color="muted" numberOfLines={1}>
          {person.email}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1, paddingVertical: space.xs } });
