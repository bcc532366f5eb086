import { View } from 'react-native';
import { nameOf } from '../../functions/contract/people.js';
import { shared } from '../../theme';
import Text from '../Text';

export default function PersonName({ person }) {
  const name = nameOf(person);
  return (
    <View style={shared.shrink}>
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
