import { View } from 'react-native';
import { shared } from '../theme';

/**
 * FlatList props that space its rows. The list leaves a `gap` style out when it estimates where
 * rows are, and then scrolls past some of them unseen.
 */
export const rowsSpacedBy = (distance) => ({
  ItemSeparatorComponent: () => <View style={{ height: distance }} />,
  ListHeaderComponentStyle: [shared.stack, { marginBottom: distance }],
  ListFooterComponentStyle: [shared.stack, { marginTop: distance }],
});
